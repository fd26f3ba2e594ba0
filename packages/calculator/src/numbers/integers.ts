const MAX_SAFE = BigInt(Number.MAX_SAFE_INTEGER);
/** Hermes holds a BigInt of at most 65,536 bits. */
const MAX_WORDS = 2046;
const wordPowers: bigint[] = [];
const tenPowers: bigint[] = [];

export function abs(value: bigint): bigint {
  return value < 0n ? -value : value;
}

export function powerOfTen(exponent: number): bigint {
  return (tenPowers[exponent] ??= 10n ** BigInt(exponent));
}

function wordPower(words: number): bigint {
  return (wordPowers[words] ??= 1n << BigInt(32 * words));
}

/** The binary digits of the magnitude, found by comparisons, since printing a BigInt is slow on Hermes. */
export function bitLength(value: bigint): number {
  const magnitude = abs(value);
  let low = 0;
  let high = 1;
  while (high < MAX_WORDS && magnitude >= wordPower(high)) {
    low = high;
    high = Math.min(high * 2, MAX_WORDS);
  }
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (magnitude >= wordPower(middle)) low = middle;
    else high = middle;
  }
  const topWord = low === 0 ? magnitude : magnitude >> BigInt(32 * low);
  return 32 * low + 32 - Math.clz32(Number(topWord));
}

/** The base-2 logarithm of the magnitude, to about 15 digits, at sizes that overflow a double too. */
export function log2(value: bigint): number {
  const dropped = Math.max(0, bitLength(value) - 53);
  return Math.log2(Number(abs(value) >> BigInt(dropped))) + dropped;
}

/** Never negative; gcd(0, 0) is 0. */
export function gcd(first: bigint, second: bigint): bigint {
  let a = abs(first);
  let b = abs(second);
  while (a > MAX_SAFE || b > MAX_SAFE) {
    if (b === 0n) return a;
    const remainder = a % b;
    a = b;
    b = remainder;
  }
  let x = Number(a);
  let y = Number(b);
  while (y !== 0) {
    const remainder = x % y;
    x = y;
    y = remainder;
  }
  return BigInt(x);
}

export function lcm(first: bigint, second: bigint): bigint {
  return first === 0n || second === 0n ? 0n : abs((first / gcd(first, second)) * second);
}

/** For a whole number from 0. The caller bounds it: 5,000! is near the largest BigInt that Hermes holds. */
export function factorialOf(whole: number): bigint {
  let product = 1n;
  for (let factor = 2; factor <= whole; factor += 1) product *= BigInt(factor);
  return product;
}

/** The largest whole number whose `index`-th power is at most `value`, which must not be negative. */
export function floorRoot(value: bigint, index: number): bigint {
  if (value < 2n || index === 1) return value;
  const rootBits = log2(value) / index;
  if (rootBits < 0.999) return 1n;
  // Newton's method falls steadily from any start above the root; from its leading half, one step is enough.
  const half = Math.floor(rootBits / 2) - 8;
  let root =
    rootBits < 48
      ? BigInt(Math.ceil(2 ** rootBits * (1 + 1e-10)))
      : (floorRoot(value >> BigInt(half * index), index) + 1n) << BigInt(half);
  const degree = BigInt(index);
  for (;;) {
    const lesserPower = root ** (degree - 1n);
    if (lesserPower * root <= value) return root;
    root = ((degree - 1n) * root + value / lesserPower) / degree;
  }
}

/** The whole `index`-th root of a value that is not negative, or null if it has none. */
export function exactRoot(value: bigint, index: number): bigint | null {
  const root = floorRoot(value, index);
  return (root < 2n ? root : root ** BigInt(index)) === value ? root : null;
}

/** Multiplies by 2^places, rounding down when `places` is negative. */
export function shift(value: bigint, places: number): bigint {
  return places >= 0 ? value << BigInt(places) : value >> BigInt(-places);
}
