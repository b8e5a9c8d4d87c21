import { type Migration, runScript } from './migration';

const SCHEMA = `
  alter table customers add column "pinPrecision" text;
  update customers
    set "pinPrecision" = case "isPinApproximate" when 1 then 'street' else 'exact' end
    where lat is not null;
  alter table customers drop column "isPinApproximate";

  alter table tasks add column "closedPinPrecision" text;
  update tasks
    set "closedPinPrecision" = case "closedPinApproximate" when 1 then 'street' else 'exact' end
    where "closedLat" is not null;
  alter table tasks drop column "closedPinApproximate"
`;

export const pins: Migration = (sql) => runScript(sql, SCHEMA);
