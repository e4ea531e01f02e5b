const HEADINGS = {
  email: /^(contact|work|business|primary)?e?mail(addr|address|addresses|adresse|id|s)?$/,
  name: /^(full|contact|display|partner|invitee)?names?$|^(contact|person|contactperson)$/,
  firstName: /^(first|given|fore)name$/,
  lastName: /^(last|family|sur)name$/,
  partyKind: /^(party|partner|contact)?(kind|type|category)$|^(party|relationship)$/,
  teams: /^(team|group)s?(names?)?\d*$/,
  note: /^(personal|invitation)(note|message)$|^message$/,
};

export type Field = keyof typeof HEADINGS;

/** Without case, punctuation or a remark in brackets. */
export const headingKey = (heading: string): string =>
  heading
    .normalize("NFKC")
    .toLowerCase()
    .replaceAll(/\([^()]*\)|[^\p{L}\p{N}@]/gu, "");

const isField = (name: string): name is Field => name in HEADINGS;

export const fieldOf = (heading: string): Field | undefined =>
  Object.keys(HEADINGS)
    .filter(isField)
    .find((field) => HEADINGS[field].test(headingKey(heading)));

export const isHeader = (cells: readonly string[]): boolean =>
  cells.some((cell) => HEADINGS.email.test(headingKey(cell))) && !cells.some((cell) => cell.includes("@"));
