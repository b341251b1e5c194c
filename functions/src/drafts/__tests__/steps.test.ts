import { assembleSteps, parseSteps } from '../steps';

const FIRST_STEP = 'Chop the onion.';
const SECOND_STEP = 'Fry it gently.';

describe('parseSteps', () => {
  it.each([
    ['lines of text', `${FIRST_STEP}\r\n\r\n${SECOND_STEP}`],
    ['an HTML list', `<ol><li>${FIRST_STEP}</li><li>${SECOND_STEP}</li></ol>`],
    ['numbered lines', `1. ${FIRST_STEP}\n2) ${SECOND_STEP}`],
    ['numbers without punctuation', [`1 ${FIRST_STEP}`, `2${SECOND_STEP}`]],
    ['numbers in one line', `1. ${FIRST_STEP} 2. ${SECOND_STEP}`],
    ['step labels on their own lines', `Schritt 1\n${FIRST_STEP}\nStep 2:\n${SECOND_STEP}`],
    ['a section label and a rule', `Method\n${FIRST_STEP}\n-----\n${SECOND_STEP}`],
    ['paragraphs joined without a space', FIRST_STEP + SECOND_STEP],
    ['nested lists', [[FIRST_STEP], [[SECOND_STEP, null]]]],
    ['steps whose name repeats their text', [{ name: 'Chop the…', text: FIRST_STEP }, { name: SECOND_STEP }]],
    [
      'steps named by their number',
      [
        { name: 'Onion soup step 1', text: FIRST_STEP },
        { name: '2. Schritt', text: SECOND_STEP },
      ],
    ],
    ['an item list', { name: 'Zubereitung', itemListElement: [{ item: { text: FIRST_STEP } }, SECOND_STEP] }],
    ['one step that holds the whole method', [{ text: `${FIRST_STEP}\n${SECOND_STEP}` }]],
  ])('reads %s', (_description, value) => {
    expect(parseSteps(value)).toEqual([FIRST_STEP, SECOND_STEP]);
  });

  it('keeps the lines of one list entry in one step', () => {
    expect(parseSteps(['Chop the\nonion.', SECOND_STEP])).toEqual([FIRST_STEP, SECOND_STEP]);
  });

  it("starts a section's first step with the section's name", () => {
    const section = { name: 'Sauce', itemListElement: [{ text: FIRST_STEP }, { text: SECOND_STEP }] };
    expect(parseSteps([section])).toEqual([`Sauce: ${FIRST_STEP}`, SECOND_STEP]);
  });

  it.each(['1.5 litres of water go in first.', '2 Eier verquirlen.'])('keeps the leading quantity of %j', (step) => {
    expect(parseSteps(step)).toEqual([step]);
  });
});

describe('assembleSteps', () => {
  it('keeps the line breaks of an entry', () => {
    expect(assembleSteps([`1. ${FIRST_STEP}\n${SECOND_STEP}`])).toEqual([`${FIRST_STEP}\n${SECOND_STEP}`]);
  });

  it('keeps the entries if all of them are bare step numbers', () => {
    expect(assembleSteps(['Step 1', 'Step 2'])).toEqual(['Step 1', 'Step 2']);
  });
});
