function table(pairs: Readonly<Record<string, string>>): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(pairs).flatMap(([sign, names]) => names.split(' ').map((name) => [name, sign] as const)),
  );
}

/** The LaTeX commands that take no argument, as plain text. */
export const SIGNS = table({
  '×': 'times cdot ast',
  '÷': 'div',
  '±': 'pm',
  '≤': 'le leq leqslant',
  '≥': 'ge geq geqslant',
  '<': 'lt',
  '>': 'gt',
  '≠': 'ne neq',
  '≈': 'approx',
  '⇒': 'Rightarrow implies Longrightarrow iff Leftrightarrow therefore',
  '∞': 'infty',
  '∪': 'cup',
  '∈': 'in',
  '∘': 'circ',
  '°': 'degree',
  '∅': 'emptyset varnothing',
  '…': 'dots ldots cdots',
  '|': 'vert lvert rvert mid',
  '{': '{ lbrace',
  '}': '} rbrace',
  '[': 'lbrack',
  ']': 'rbrack',
  '%': '%',
  $: '$',
  _: '_',
  '#': '#',
  '□': 'square Box',
  Σ: 'sum Sigma',
  π: 'pi',
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  θ: 'theta',
  λ: 'lambda',
  μ: 'mu',
  ρ: 'rho',
  σ: 'sigma',
  φ: 'phi varphi',
  ω: 'omega',
  ' or ': 'lor vee',
  ' and ': 'land wedge',
  '\n': '\\ newline',
  '\u2009': ',',
  ' ': '; : quad qquad',
  '': '! left right big Big bigg Bigg bigl bigr Bigl Bigr displaystyle textstyle limits nonumber',
});

export const FUNCTIONS = /^(?:(?:arc)?(?:sin|cos|tan)|sec|csc|cot|log|ln|lg|exp)$/;
/** Commands that only dress their one argument. */
export const STYLES = /^(?:text(?:rm|bf|it)?|math(?:rm|bf|it)|mbox|boxed|boldsymbol|operatorname)$/;
