/** A rule in index.html draws it, which keeps it out of selections, searches and the names of controls. */
export const drawnText = (text: string): object => ({ dataSet: { drawn: text } });
