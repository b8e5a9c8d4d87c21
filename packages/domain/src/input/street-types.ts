/** Folded words of an address, each with the short form that people also write. */
export const SHORT_STREET_TYPES = new Map(
  Object.entries({
    street: 'st',
    strasse: 'str',
    road: 'rd',
    av: 'ave',
    avenue: 'ave',
    lane: 'ln',
    drive: 'dr',
    boulevard: 'blvd',
    place: 'pl',
    square: 'sq',
    court: 'ct',
    улица: 'ул',
    вулиця: 'вул',
  }),
);
