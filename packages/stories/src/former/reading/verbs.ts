/**
 * What a verb does to an amount that its subject has. `gathers` adds to it only with "more": "picks 3" may choose 3.
 * `uses` takes from it whoever does it, and `gives` moves it to someone else.
 */
export type Effect = 'has' | 'gains' | 'gathers' | 'uses' | 'loses' | 'gives' | 'none';

/** Each verb with its irregular forms. */
const VERBS: Readonly<Record<Effect, string>> = {
  has: 'have/has/had own hold/held contain',
  gains: 'buy/bought get/got receive find/found win/won earn borrow',
  gathers: 'pick collect gather catch/caught make/made bake grow/grew/grown plant add put place save',
  uses: 'eat/ate/eaten drink/drank use spend/spent break/broke/broken pop',
  loses: 'lose/lost sell/sold donate',
  gives: 'give/gave/given lend/lent pay/paid send/sent',
  none: `read run/ran walk jog hike swim/swam drive/drove/driven ride/rode travel go/went score see/saw/seen count
    write/wrote/written type print draw/drew/drawn paint wash solve invite watch play work pack fill build/built
    order produce need require take/took/taken remove cost charge weigh`,
};

export interface Verb {
  readonly name: string;
  readonly effect: Effect;
}

const BY_FORM = new Map(
  Object.entries(VERBS).flatMap(([effect, verbs]) =>
    verbs.split(/\s+/).flatMap((forms) => {
      const [name = '', ...irregular] = forms.split('/');
      const endings = name.endsWith('e') ? ['s', 'd'] : ['s', 'es', 'ed', `${name.slice(-1)}ed`];
      const verb: Verb = { name, effect: effect as Effect };
      return [name, ...irregular, ...endings.map((ending) => name + ending)].map(
        (form) => [form, verb] as const,
      );
    }),
  ),
);

/** Any form of a known verb, as the source of a regular expression. */
export const VERB = [...BY_FORM.keys()].join('|');

export const HAVE: Verb = { name: 'have', effect: 'has' };
/** For things that come or go by themselves: "3 birds fly away". */
export const ARRIVE: Verb = { name: 'arrive', effect: 'none' };
export const LEAVE: Verb = { name: 'leave', effect: 'none' };

export const ARRIVES =
  '(?:come|comes|came)(?: in| along)?|join(?:s|ed)?|arrive[sd]?|(?:gets?|got) on|land(?:s|ed)?|(?:fly|flies|flew) in|(?:is|are|was|were) added';
export const LEAVES =
  '(?:fly|flies|flew|swims?|swam|runs?|ran|go|goes|went|drives?|drove|(?:walk|hop|jump|crawl|roll|float)(?:s|p?ed)?) away|leaves?|left|(?:go|goes|went) home|(?:gets?|got|falls?|fell) off|die[sd]?|pop(?:s|ped)?|breaks?|broke|melt(?:s|ed)?|escaped?|(?:is|are|was|were) (?:eaten|sold|lost|used|removed|(?:taken|given) away)';

export function isPastTense(form: string): boolean {
  return form === 'was' || !(form === 'are' || form.endsWith('s') || BY_FORM.get(form)?.name === form);
}

/** Every way of having is the one verb "have". */
export function verbOf(form: string): Verb | undefined {
  const verb = BY_FORM.get(form);
  return verb?.effect === 'has' ? HAVE : verb;
}
