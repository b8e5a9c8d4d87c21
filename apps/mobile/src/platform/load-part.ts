/** A phone carries every part of the app. */
export const loadPart = <Part>(loading: Promise<Part>): Promise<Part> => loading;
