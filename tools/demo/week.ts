import type { RowFields } from './listing';

// Every show and DJ here is invented.

const [SUN, MON, TUE, WED, THU, FRI, SAT, WEEKDAYS] = [
  0, 1, 2, 3, 4, 5, 6, 7,
] as const;

type Entry = [
  day: number,
  hour: number,
  hours: number,
  name: string,
  hosts: string,
  about: string,
  alternates?: number,
];

// prettier-ignore
const WEEK: Entry[] = [
  [WEEKDAYS, 6, 2, 'First Light', 'DJ Kettle', 'Slow records for early risers.'],
  [WEEKDAYS, 8, 2, 'Toast & Feedback', 'DJ Marmalade, DJ Crumb', 'Loud guitars with breakfast.'],
  [WEEKDAYS, 12, 1, 'The Noon Bulletin', 'The News Desk', 'Campus and city affairs.'],
  [WEEKDAYS, 18, 2, 'Rush Hour Dub', 'Selector Echo', 'Deep bass for the ride home.'],
  [MON, 10, 2, 'Paper Lanterns', 'DJ Moth', 'Quiet folk from small labels.'],
  [MON, 14, 2, 'Basement Tapes Club', 'DJ Rewind', 'Home recordings, hiss included.'],
  [MON, 16, 2, 'Fjørd Frequencies', 'DJ Nørth', 'Jazz and drone from cold places.'],
  [MON, 20, 3, 'Static Garden', 'DJ Fern', 'Ambient music that grows on you.'],
  [MON, 23, 2, 'The Long Way Home', 'DJ Owl', 'Two hours that cross midnight.'],
  [TUE, 10, 2, 'Crate Expectations', 'DJ Dust', 'Soul and funk from the bargain bin.'],
  [TUE, 13, 3, 'Café Olé', 'DJ Azúcar', 'Cumbia, son and boleros.'],
  [TUE, 16, 2, 'Common Ground', 'The Civics Club', 'Long interviews on local questions.'],
  [TUE, 20, 4, 'Blast Radius', 'DJ Anvil', 'Metal in all its sub-genres.'],
  [WED, 1, 3, 'Graveyard Shift', 'DJ Owl', 'For the labs that never close.'],
  [WED, 10, 2, 'Odd Meters', 'DJ Seven', 'Nothing in four-four.', 1],
  [WED, 10, 2, 'Even Keel', 'DJ Anchor', 'Sea shanties and their descendants.', 2],
  [WED, 13, 3, 'Chip Shop', 'DJ Pixel', 'Music for very small computers.'],
  [WED, 16, 2, 'Highlife Hotline', 'DJ Palm', 'West African guitar bands.'],
  [WED, 20, 3, 'Live from Studio B', 'The Sound Crew', 'A local band plays a full set.'],
  [THU, 0, 2, 'Numbers Station', '', 'Shortwave finds and field recordings.'],
  [THU, 10, 2, 'Paper Lanterns', 'DJ Moth', 'Quiet folk from small labels.'],
  [THU, 13, 2, 'Lab Notes', 'The Science Desk', 'Researchers explain their week.'],
  [THU, 15, 3, 'Twee Time', 'DJ Cardigan', 'Jangle pop and handclaps.'],
  [THU, 20, 4, 'Breakbeat Almanac', 'DJ Amen, DJ Dust', 'Jungle, year by year.'],
  [FRI, 10, 2, 'Free Reeds', 'DJ Bellows', 'Accordions from everywhere.'],
  [FRI, 13, 5, 'New Arrivals', 'The Music Library', 'Everything that came in the post.'],
  [FRI, 20, 2, 'Three Chords', 'DJ Safety Pin', 'Punk, briefly.'],
  [FRI, 22, 5, 'Warehouse Hours', 'DJ Strobe', 'Techno until the lights come on.'],
  [SAT, 8, 3, 'Porch Songs', 'DJ Banjo', 'Old-time and bluegrass.'],
  [SAT, 11, 3, 'The Big Sandwich', 'DJ Crumb', 'A bit of everything.'],
  [SAT, 15, 3, 'Boom Bap Library', 'DJ Index', 'Hip-hop and what it sampled.'],
  [SAT, 19, 4, 'Mirrorball', 'DJ Sequin', 'Disco twelve-inches.'],
  [SUN, 7, 3, 'Sunday Counterpoint', 'DJ Fugue', 'Early music on old instruments.'],
  [SUN, 10, 2, 'Read Aloud', 'The Poetry Society', 'New poems in their own voices.'],
  [SUN, 13, 4, 'Blue Afternoon', 'DJ Slide', 'Country blues on shellac.'],
  [SUN, 18, 2, 'Open Deck', 'New trainees', 'First shows by new members.', 5],
  [SUN, 21, 3, 'Lights Out', 'DJ Fern', 'The week winds down.'],
];

export const DEMO_WEEK: RowFields[] = WEEK.map(
  ([day, hour, hours, name, hosts, description, alternates = 0]) => ({
    name,
    day,
    time: hour * 60,
    length: hours * 60,
    alternates,
    hosts,
    description,
  }),
);
