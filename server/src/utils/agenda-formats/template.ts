/** Example rows on the forum's first day. The byte-order mark makes Excel open the file as UTF-8. */
export const agendaTemplate = (date: string): string =>
  [
    '\ufeffID,Title,Date,Start,End,Room,Track,Type,Speakers,Speaker emails,Description,Status',
    `1,Example: opening keynote,${date},09:00,09:45,Main hall,,keynote,Ada Example,ada@example.org,Replace these rows with your own. Only Title and the times are needed.,`,
    `2,Example: coffee break,${date},09:45,10:15,Foyer,,break,,,"The types are keynote, panel, workshop, talk and break.",`,
    `3,Example: panel,${date},10:15,11:00,Main hall,Policy,panel,Ada Example; Ben Example,ada@example.org; ben@example.org,Keep each ID when you edit the file: it is how a later import finds the session.,`,
    `4,Example: workshop,${date},10:15,12:00,Room 2,Practice,workshop,Ben Example,ben@example.org,Write cancelled or draft under Status to cancel a row or leave it out.,draft`,
    '',
  ].join('\r\n');
