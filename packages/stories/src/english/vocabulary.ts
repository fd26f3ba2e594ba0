import { NUMBER_WORDS, ORDINALS } from './numberWords';
import { wordSet } from './token';

/** Verbs by what they do to the amount that their subject has. A particle follows an underscore. */
export const VERBS = {
  have: wordSet(
    'have own hold contain be keep remain stay live sit stand exist stock carry know start end_up call_for consist make_up weigh measure',
  ),
  gain: wordSet(`get buy find pick pick_up receive collect win earn make bake catch gather grow harvest purchase
    add put_in take_in get_in gain save save_up score bring build cook prepare produce blow_up order learn plant
    acquire inherit adopt raise draw create upload download`),
  loss: wordSet(`lose give give_away give_out eat use use_up spend sell drink throw_away throw_out break delete remove
    donate pay drop lend return take_out take_away cut_off burn waste spill pour_out pop hand_out send discard
    consume erase sell_off get_rid trade throw_back release`),
  /** Said of the things themselves: "4 fly away". */
  arrive: wordSet(
    'come join arrive get_on get_in land enter come_in join_in show_up fly_up fly_in board move_in hatch turn_in add put place return',
  ),
  depart:
    wordSet(`leave get_off go_away go_home die escape move_out wilt melt pop break fall fall_off burst disappear
    vanish evaporate sink quit rot spoil leak hop_off jump_off get_out drop_out cut cut_down borrow`),
  /** What someone means to do, which changes nothing yet. */
  intend: wordSet('want wish plan decide like try hope intend need'),
};

/** Verbs that tell of one event. */
export const SAME_VERBS =
  `get receive earn make collect gain win; buy purchase get; spend pay cost; pick gather collect;
  make bake produce; go travel cover drive; come visit arrive; put place add; give distribute donate`
    .split(';')
    .map(wordSet);

const IRREGULAR =
  `be was; have had; do did; go went; get got; buy bought; find found; win won; make made; catch caught;
  grow grew; put put; take took; bring brought; build built; blow blew; draw drew; lose lost; give gave; eat ate;
  spend spent; sell sold; drink drank; throw threw; break broke; pay paid; lend lent; cut cut; send sent; come came;
  fly flew; leave left; fall fell; hold held; keep kept; sit sat; run ran; read read; ride rode; drive drove;
  swim swam; see saw; meet met; write wrote; cost cost; split split; hit hit; dig dug; sing sang; sleep slept;
  feed fed; forget forgot; know knew; stand stood; sweep swept; wear wore; shoot shot; set set; speak spoke; teach taught; say said;
 tell told; hang hung; hide hid; choose chose; begin began; steal stole; freeze froze; shake shook; hear heard; lay laid;
 tear tore; sink sank; quit quit; shut shut; spread spread; rise rose`
    .split(';')
    .map((pair) => pair.trim().split(' ') as [plain: string, past: string]);
export const PAST_OF: ReadonlyMap<string, string> = new Map(IRREGULAR);
export const PAST_FORMS: ReadonlyMap<string, string> = new Map(
  IRREGULAR.filter(([plain]) => plain !== 'rise').map(([plain, past]) => [past, plain]),
);

export const STORY_VERBS: ReadonlySet<string> = new Set([
  ...Object.values(VERBS).flatMap((verbs) => [...verbs].map((verb) => verb.replace(/_.*/, ''))),
  ...PAST_OF.keys(),
  ...wordSet(
    'charge travel average total rent invest walk jog row paint fill share mix exceed equal work last seat',
  ),
]);

/** Words that change the mathematics. A reading that has no place for one of them is given up. */
export const WEIGHTY = wordSet(`not no never none without except neither nor unless instead almost nearly
  more less fewer than times twice double triple doubled tripled halved halves half plus minus
  each every per apiece rest remainder remaining ago least most maximum minimum greatest
  sum difference product quotient ratio square squared cube cubed root reciprocal average mean percent
  discount tax profit commission interest compound compounded compounding
  increase decrease reduce exceed differ differing nobody weekdays consecutive digit reversed or might usually everyone sometimes
  daily weekly monthly yearly annual annually hourly free couple pair faster slower farther longer shorter`);

/** Verbs of a sentence that holds no number and may be passed over, even in the middle of a story. */
export const IDLE_VERBS =
  wordSet(`want wish plan decide like love go need know notice see visit help assume suppose
  show explain write solve use play live work count try start begin thank please let represent report check`);

/** Words that tell nothing about which thing is meant. */
export const EMPTY_WORDS =
  wordSet(`the a an of in on at to for from with by into as be have do will would can could should must
  there then now also already still just only exactly so that this these those it its he she they him her them his
  their i my me you your we our us and but if when while after before how many much what which who find total
  altogether together all some number amount 's able get another other same certain later next currently
  such away up down out off actually again both each every per more end about around combined whole entire time far`);

/** Words that a slip is mended to. */
export const KEY_WORDS: ReadonlySet<string> = new Set([
  ...WEIGHTY,
  ...NUMBER_WORDS,
  ...ORDINALS,
  ...wordSet(`number numbers integer integers digits larger smaller largest smallest greater subtracted multiplied divided
    added increased decreased result equals exceeds together altogether opposite direction directions traveling
    solution mixture pound pounds gallons liters hours minutes dollars nickels quarters dimes pennies tickets
    receipts amount current upstream downstream perimeter length width rectangle triangle older younger years
    their what find many much total another original positive negative even odd whose such that the sum how if
    numerator denominator fraction`),
]);

/** A word for several kinds of thing, and the kinds. */
export const KINDS: ReadonlyMap<string, ReadonlySet<string>> = new Map(
  Object.entries({
    'child kid student pupil': 'boy girl child kid student pupil grader',
    'people person customer guest member visitor passenger': `people person boy girl man woman child kid adult student pupil
      teacher teenager senior grown-up parent employee manager worker friend visitor guest customer player classmate cousin
      passenger tourist camper runner fan lady`,
    'animal pet creature':
      'cow pig chicken sheep goat horse duck hen rabbit dog cat puppy kitten bird fish hamster lion tiger monkey elephant',
    'bird fowl': 'chicken duck hen goose turkey sparrow parrot pigeon crow robin',
    fruit: 'apple orange pear plum peach banana mango grape cherry lemon melon strawberry',
    vegetable: 'carrot potato tomato onion cucumber pepper cabbage turnip',
    tree: 'oak willow pine maple fir',
    flower: 'rose tulip daisy lily carnation sunflower orchid',
    coin: 'penny nickel dime quarter',
    'shoe footwear': 'sneaker sandal boot',
    'insect bug': 'ant bee beetle butterfly ladybug',
    'clothing clothes':
      'shirt sweater sock skirt dress jacket coat t-shirt short shorts pant pants jeans trouser hat scarf shoe',
    vehicle: 'car truck bus van bike motorcycle',
    'picture pic photo': 'picture pic photo',
    'dessert pastry treat': 'cake cupcake cookie pie brownie muffin tart donut doughnut',
    toy: 'doll ball kite puzzle yo-yo robot marble football baseball basketball skateboard',
    fish: 'goldfish catfish trout salmon guppy',
    furniture: 'chair table desk sofa bed',
    'pack package packet': 'pack package packet',
  }).flatMap(([names, kinds]) => names.split(' ').map((name) => [name, wordSet(kinds)] as const)),
);

export const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
export const MONTHS =
  'january february march april may june july august september october november december'.split(' ');

/** Pairs that split a whole between them. */
export const OPPOSITES =
  `boy girl; man woman; male female; adult child; pass fail; present absent; good bad; win lose;
  ripe unripe; right wrong; correct incorrect; full empty`
    .split(/;\s+/)
    .map((pair) => pair.split(' '));

/** What everyone knows: so much of the first for each of the second. */
export const KNOWN_RATES: Readonly<Record<string, ReadonlyMap<string, number>>> = {
  money: new Map(Object.entries({ penny: 1, nickel: 5, dime: 10, quarter: 25 })),
  leg: new Map(
    Object.entries({
      2: 'chicken duck hen goose turkey bird parakeet ostrich',
      4: 'cow pig sheep goat horse dog cat rabbit buffalo',
      6: 'ant insect beetle bee',
      8: 'spider',
    }).flatMap(([legs, animals]) => animals.split(' ').map((animal) => [animal, Number(legs)] as const)),
  ),
  ...Object.fromEntries(['sock', 'shoe', 'glove'].map((thing) => [thing, new Map([['pair', 2]])])),
  wheel: new Map(Object.entries({ bicycle: 2, bike: 2, motorcycle: 2, tricycle: 3, car: 4 })),
};
