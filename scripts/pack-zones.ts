import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';
import { writeFileSync } from 'node:fs';

// The library's own data spans seven centuries, and its smaller builds end within a few years.
const FIRST_YEAR = 2000;
const LAST_YEAR = 2099;

const { tz } = moment;
const { version, zones, links } = tz.filterLinkPack(
  {
    version: tz.dataVersion,
    zones: tz.names().map(name => tz.zone(name)!),
    links: [],
  },
  FIRST_YEAR,
  LAST_YEAR,
);
writeFileSync(
  'domain/common/zones.json',
  `${JSON.stringify({ version, zones, links }, null, 2)}\n`,
);
