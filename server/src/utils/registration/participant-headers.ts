import { LANGUAGES } from '@core/types/messages/languages';
import type { ParticipantField } from '@core/types/participant-columns';
import type { TableRow } from '@core/types/table';
import { foldText } from '@core/utils/text/fold-text';
import type { ColumnFields } from '../../types/import-mapping';
import { wordingFor } from '../i18n/wording-for';
import { filledIn } from '../mapping/describe-columns';
import { headerKey } from '../tables/header-key';
import { type HeaderSynonyms, matchColumns, names } from '../tables/read-table';

const SYNONYMS: HeaderSynonyms<Exclude<ParticipantField, 'buyerEmail'>> = {
  email: names(
    'ticket email, email, email address, emails, email addresses, your email, your email address, work email, ' +
      'mail, mail address, e-mail-adresse, adresse e-mail, adresse mail, adres e-mail, courriel, correo, ' +
      'correo electrónico, dirección de correo electrónico, indirizzo email, e-mailadres, e-post, ' +
      'электронная почта, البريد الإلكتروني, 邮箱, 电子邮箱',
  ),
  name: names(
    'ticket full name, full name, display name, name, your name, your full name, nom complet, nombre completo, ' +
      'naam, nome, imię i nazwisko, фио, الاسم, 姓名',
  ),
  firstName: names(
    'ticket first name, first name, given name, forename, vorname, prénom, nombre, voornaam, imię, имя',
  ),
  lastName: names(
    'ticket last name, last name, family name, surname, nachname, nom, apellidos, apellido, achternaam, cognome, ' +
      'nazwisko, фамилия',
  ),
  organisation: names(
    'ticket company name, organisation, organization, company, company name, affiliation, institution, employer, ' +
      'firma, unternehmen, société, entreprise, empresa, organización, bedrijf, azienda, организация, المؤسسة, 单位',
  ),
  title: names(
    'job title, ticket job title, position, title, fonction, cargo, functie, المسمى الوظيفي, 职位',
  ),
  role: names('role, forum role, rolle, rol, ruolo, الدور, 角色'),
  status: names(
    'approval status, void status, ticket status, registration status, registration state, order status, status, ' +
      'statut, estado',
  ),
  groups: names('groups, group, groupes, groupe, gruppen, gruppe, grupos, grupo, المجموعات, 分组'),
  ticketType: names(
    'ticket type, ticket name, ticket class, registration type, ticket, product, tarif, type de billet, ticketart, ' +
      'produkt, tipo de entrada',
  ),
  ticketCode: names(
    'ticket code, ticket secret, barcode, barcode number, code-barres, qr code, qr code url, secret',
  ),
  country: names('country, home country, pays, land, país, البلد, 国家'),
  languages: names('languages, spoken languages, languages spoken, langues, sprachen, idiomas, اللغات, 语言'),
  link: names('web link, website, homepage, linkedin, linkedin profile, site web, webseite, sitio web'),
  interests: names('interests, centres d’intérêt, interessen, intereses, الاهتمامات, 兴趣'),
};

const ATTENDEE =
  /\b(?:(?:du|des|del|of) )?(?:attendee|participante?|guest|teilnehmer(?:in|s)?|asistente|deelnemer)(?:'s)?\b/;
const BUYER =
  /\b(?:(?:de l'|des |del |of ))?(?:buyer|purchaser|acheteur|kaufers?|bestellers?|comprador|koper|order(?! status))(?:'s)?\b/;
const HONORIFIC =
  /^(?:(?:mr|mrs|ms|miss|mx|dr|prof|sir|dame|herr|frau|m|mme|mlle|sr|sra|none|other)\b[. ]*)+$/i;
const NAME_FIELDS = ['name', 'firstName', 'lastName'];
const SAMPLED = 200;
const MOST_TICKET_TYPES = 50;

const SOURCES: Record<string, string[]> = {
  Eventbrite: ['order', 'attendeestatus'],
  pretix: ['ordercode', 'positionid'],
  Tito: ['ticketemail', 'voidstatus'],
  Luma: ['apiid', 'approvalstatus'],
  'Google Forms': ['timestamp'],
};

/** The registration service that writes these headers. */
export function sourceOf(headers: string[]): string | null {
  const keys = new Set(headers.map(headerKey));
  return Object.keys(SOURCES).find((source) => SOURCES[source]?.every((key) => keys.has(key))) ?? null;
}

/** Whether the table starts as this app's own export of participants does, in any language. */
export const isOwnExport = (headers: string[]): boolean =>
  Object.keys(LANGUAGES).some((language) =>
    (['csv.email', 'csv.role', 'csv.name', 'csv.jobTitle', 'csv.organisation'] as const).every(
      (key, column) => headers[column] === wordingFor(language).t(key),
    ),
  );

export const isHonorific = (cell: string): boolean => HONORIFIC.test(cell);

/** Whether a column's values can be what its header suggests. */
function fits(field: string, column: number, rows: TableRow[]): boolean {
  if (field === 'title') return !filledIn(rows, column, SAMPLED).every(isHonorific);
  if (field !== 'ticketType') return true;
  // A column named "Ticket" may hold each ticket's number.
  const types = new Set(filledIn(rows, column, SAMPLED));
  return types.size <= MOST_TICKET_TYPES && ![...types].some((type) => /\d{5}|^\W?\d+$/.test(type));
}

/** The attendee's own columns come first, then plain ones, and the buyer's only if no other has an address. */
function byHeaders(headers: string[]): ColumnFields {
  const plain = headers.map((header) => foldText(header.slice(0, 200)).replaceAll('_', ' '));
  const qualified = (word: RegExp): Record<string, number> =>
    matchColumns(
      plain.map((header) => (word.test(header) ? header.replace(word, '') : '')),
      SYNONYMS,
    );
  const [attendee, buyer] = [qualified(ATTENDEE), qualified(BUYER)];
  const others: Record<string, number> = matchColumns(plain, SYNONYMS);
  const hasOwnName = NAME_FIELDS.some((field) => field in attendee);
  const hasOwnEmail = 'email' in attendee || 'email' in others;

  const columns: Record<string, number | undefined> = {
    ...(!hasOwnEmail && !hasOwnName && buyer),
    ...Object.fromEntries(
      Object.entries(others).filter(([field]) => !hasOwnName || !NAME_FIELDS.includes(field)),
    ),
    ...attendee,
  };
  columns['email'] ??= buyer['email'];
  if (hasOwnEmail)
    columns['buyerEmail'] = buyer['email'] ?? ('email' in attendee ? others['email'] : undefined);
  const fields: ColumnFields = headers.map(() => null);
  for (const [field, column] of Object.entries(columns)) if (column !== undefined) fields[column] = field;
  return fields;
}

/**
 * The field that each header names. With `rows`, a column that is blank gives way to one with values: a form
 * has a built-in Email beside its own question, and pretix a Company for the attendee and one for the invoice.
 */
export function recogniseHeaders(headers: string[], rows?: TableRow[]): ColumnFields {
  const source = sourceOf(headers);
  const named = byHeaders(headers);
  const isUsable = (column: number): boolean =>
    !rows ||
    (named[column] === 'email'
      ? source === 'Tito' || rows.some(({ cells }) => cells[column]?.includes('@'))
      : rows.some(({ cells }) => cells[column]));
  const filled = byHeaders(headers.map((header, column) => (isUsable(column) ? header : '')));

  return filled.map((own, column) => {
    const field = own ?? (isUsable(column) || filled.includes(named[column] ?? null) ? null : named[column]);
    // A Tito ticket without an address is unassigned, and Eventbrite's Group is one that buyers make up.
    const isTrap =
      (source === 'Tito' && field === 'buyerEmail') || (source === 'Eventbrite' && field === 'groups');
    if (!field || isTrap) return null;
    return own && rows && !fits(field, column, rows) ? null : field;
  });
}
