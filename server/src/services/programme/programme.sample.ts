import type { SessionType } from '@core/types/api/agenda';

// Every session, person and place here is fictional.
export const ROOMS = [
  'Main Hall',
  'Harbour Room',
  'Lighthouse Room',
  'Dock Studio',
  'Chart Room',
  'Harbour Café',
] as const;
const [HALL, HARBOUR, LIGHTHOUSE, DOCK, CHART, CAFE] = ROOMS;
const [CLIMATE, MOBILITY, HOUSING, ENERGY, DATA] = ['Climate', 'Mobility', 'Housing', 'Energy', 'Open data'];

export type Entry = [type: SessionType, room: string, track: string | null, title: string, summary: string];

/** Sessions that start together. */
export type Block = Entry[];

export const GUESTS = [
  ['Élodie Varnier', 'Author of "The Patient Tide"', null],
  ['Bram Oosterveld', 'Dyke warden', 'Lowmarsh Water Board'],
  ['Nasrin Dalloway', 'Harbour master', 'Port of Skerry'],
  ['Teodor Wiśniak', 'Marine ecologist', 'Saltmarsh University'],
] as const;

export const LUNCH: Block = [
  [
    'break',
    CAFE,
    null,
    'Lunch',
    'A buffet from the harbour market. Vegan and gluten-free dishes are marked.',
  ],
];

// prettier-ignore
export const FIRST_DAY: Block[] = [
  [
    ['keynote', HALL, null, 'Opening: the century of the coast', 'Why the cities that trade by sea will be the first to change, and what they owe each other.'],
  ],
  [
    ['panel', HALL, CLIMATE, 'Who pays for the sea wall?', 'Insurers, treasurers and residents on sharing a bill that outlasts every budget.'],
    ['talk', HARBOUR, MOBILITY, 'Ten years of electric ferries', 'Battery life, winter timetables and the mistakes that Westhaven would not repeat.'],
    ['talk', LIGHTHOUSE, HOUSING, 'From warehouse to home', 'What forty conversions teach about daylight, damp and fair rents.'],
    ['workshop', DOCK, DATA, 'Map your flood risk with open data', 'From public elevation data to a street-level map.'],
    ['talk', CHART, ENERGY, 'Heat from the harbour', 'A sea-water heat pump now warms nine thousand flats.'],
  ],
  LUNCH,
  [
    ['panel', HALL, MOBILITY, 'Freight and the quiet street', 'Can a working port and a walkable centre share one road?'],
    ['talk', HARBOUR, CLIMATE, 'Oyster reefs as breakwaters', 'Five storm seasons of measurements from a living defence.'],
    ['talk', LIGHTHOUSE, DATA, 'A digital twin that people use', 'Alder Bay dropped the 3D fly-through and kept the spreadsheet.'],
    ['workshop', DOCK, HOUSING, 'Start a community land trust', 'The statutes, the finance and the first public meeting.'],
    ['talk', CHART, ENERGY, 'Shore power without blackouts', 'Plugging in a cruise ship draws as much as a small town.'],
  ],
  [
    ['panel', HALL, HOUSING, 'Whose waterfront is it?', 'Dockers, developers and swimmers want the same hundred metres.'],
    ['talk', HARBOUR, MOBILITY, 'The bridge that cyclists designed', 'How two thousand commuters redrew a swing bridge.'],
    ['talk', LIGHTHOUSE, CLIMATE, 'The night the pumps stopped', 'An honest account of one surge, hour by hour.'],
    ['workshop', DOCK, ENERGY, 'Size a district battery', 'Work through load curves from a real quay.'],
  ],
  [['break', CAFE, null, 'Welcome reception', 'Drinks, a brass trio and the view from the roof terrace.']],
];

/** The sessions that are live whenever the sample starts. */
// prettier-ignore
export const LIVE_BLOCK: Block = [
  ['keynote', HALL, CLIMATE, 'Living with the water: the next fifty years', 'Higher walls buy time, not safety. A tour of the cities that let the sea in on their own terms.'],
  ['panel', HARBOUR, MOBILITY, 'One ticket for ferry, tram and bike', 'Three operators explain how they split the fare.'],
  ['talk', LIGHTHOUSE, ENERGY, 'Tidal power after the hype', 'What the turbines delivered, and what they cost to keep.'],
  ['workshop', DOCK, DATA, 'Build an air-quality sensor', 'Assemble one, calibrate it and put it on the map.'],
];

// prettier-ignore
export const SECOND_DAY: Block[] = [
  [
    ['panel', HALL, ENERGY, 'Hydrogen, ammonia or neither?', 'Ports must order the tanks before ships have chosen the fuel.'],
    ['talk', HARBOUR, HOUSING, 'Floating neighbourhoods, five years on', 'Mortgages, moorings and what residents say now.'],
    ['talk', LIGHTHOUSE, DATA, 'Counting people without tracking them', 'Footfall figures that hold no personal data.'],
    ['workshop', DOCK, CLIMATE, 'Design a rain garden', 'Turn a car park into a sponge, on a small budget.'],
  ],
  [
    ['panel', HALL, DATA, 'Should the port open its data?', 'Trade secrets against the right to know what is in the air.'],
    ['talk', HARBOUR, MOBILITY, 'Cargo bikes on the last mile', 'One depot, sixty bikes and four hundred fewer vans.'],
    ['talk', LIGHTHOUSE, CLIMATE, 'Cooling the quay', 'Shade, wind and water took four degrees off a promenade.'],
    ['workshop', CHART, HOUSING, 'Negotiate with a developer', 'A role play with real numbers on both sides.'],
  ],
  [
    ['panel', HALL, CLIMATE, 'When to move a neighbourhood', 'Two mayors who chose retreat, and one who refused.'],
    ['talk', HARBOUR, ENERGY, 'Solar roofs on listed sheds', 'Getting to yes with the heritage office.'],
    ['talk', CHART, MOBILITY, 'Night boats for night shifts', 'Transport for the people who keep a port running.'],
    ['workshop', DOCK, DATA, 'Publish a live timetable', 'From a dispatcher’s sheet to a feed that every app can read.'],
  ],
  [
    ['talk', HARBOUR, HOUSING, 'Homes for dock workers', 'An employer, a union and a housing co-operative built together.'],
    ['talk', LIGHTHOUSE, CLIMATE, 'Swimming in the harbour again', 'Twenty years of sewer work, for one summer morning.'],
    ['workshop', CHART, ENERGY, 'Found an energy co-operative', 'Members, meters and money.'],
  ],
];

// prettier-ignore
export const THIRD_DAY: Block[] = [
  [
    ['keynote', HALL, null, 'What the old ports knew', 'Eight centuries of harbour towns, and the habits worth taking back.'],
  ],
  [
    ['panel', HALL, HOUSING, 'Tourists, cruise ships and the rent', 'Caps, taxes and what happened next.'],
    ['talk', HARBOUR, DATA, 'Forecasting a surge in ninety seconds', 'A small model that runs on the duty officer’s laptop.'],
    ['talk', LIGHTHOUSE, MOBILITY, 'Taking down the harbour motorway', 'The traffic jam that never came.'],
    ['workshop', DOCK, CLIMATE, 'Run a flood exercise', 'A table-top drill to take home to your own council.'],
    ['talk', CHART, ENERGY, 'Waste heat from cold stores', 'The fish market now heats the swimming pool.'],
  ],
  LUNCH,
  [
    ['panel', HALL, ENERGY, 'Jobs after coal', 'Retraining a terminal’s crew for offshore wind.'],
    ['talk', HARBOUR, CLIMATE, 'Mud is a building material', 'Dredged silt becomes dykes, bricks and marsh.'],
    ['talk', LIGHTHOUSE, HOUSING, 'Ground floors that can get wet', 'Building rules for streets that flood twice a year.'],
    ['workshop', DOCK, MOBILITY, 'Redraw a ferry terminal', 'Shorten the walk from boat to bus, with tape and cardboard.'],
  ],
  [
    ['keynote', HALL, null, 'Closing: ten promises for next year', 'Each city names one thing that it will have done when we meet again.'],
  ],
];

/** What follows each summary. */
export const DETAILS: Record<SessionType, string> = {
  keynote: 'Vote in the polls and send your questions from this app. The last fifteen minutes are yours.',
  panel:
    'How it runs:\n\n1. A short statement from each speaker\n2. A moderated debate\n3. The questions with the most votes',
  talk: 'You will take away:\n\n- what was tried, and what it cost\n- what went wrong\n- a checklist for your own city\n\nThe [slides and sources](https://example.org/harbour-cities) follow after the session.',
  workshop:
    'Places are limited, so come early. Please bring:\n\n- a laptop\n- one problem from your own city',
  break: 'A good time to meet someone: find them under People.',
};
