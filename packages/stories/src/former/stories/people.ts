import { need } from '../reading/story';

const PRONOUNS: Readonly<Partial<Record<string, string>>> = {
  he: 'he',
  him: 'he',
  she: 'she',
  her: 'she',
  it: 'it',
  they: 'they',
  them: 'they',
};
const SPEAKERS: Readonly<Partial<Record<string, string>>> = { me: 'i', us: 'we' };

/** Who a story has named so far. A pronoun is read only where it can mean nobody but the first of them. */
export class People {
  private readonly names: string[] = [];
  private pronoun: string | null = null;

  /** One spelling for everything that refers to the same person. Empty stays empty. */
  resolve(phrase: string): string {
    const pronoun = PRONOUNS[phrase];
    if (pronoun !== undefined) {
      need(this.pronoun === null ? this.names.length <= 1 : this.pronoun === pronoun);
      this.pronoun = pronoun;
      return (this.names[0] ??= pronoun);
    }
    const name = SPEAKERS[phrase] ?? phrase.replace(/^(?:an?|the) /, '');
    if (name !== '' && !this.names.includes(name)) this.names.push(name);
    return name;
  }

  /** Once the story has turned to someone else, "he" may be either of them. */
  turnTo(name: string): void {
    if (name !== '' && name !== this.names[0]) this.pronoun = null;
  }
}
