import { scanGrids } from './create-page';

function scanItem(line: string) {
  return scanGrids(`100 g butter\n${line}\n2 tsp salt`).ingredients[1];
}

it.each(['½ cup sugar', '1½ kg Äpfel', '12 eggs', '750 ml stock'])('does not mark "%s" as doubtful', (text) => {
  expect(scanItem(text)).toMatchObject({ text, is_doubtful: false });
});

it.each([
  ['a number with a low confidence', '¼~ cup sugar'],
  ['a fraction read as two digits', '12 cup sugar'],
  ['a unit read as a digit', '2509 Mehl'],
  ['"1 l" read as a number', '11 Milch'],
  ['an uncertain word in an unknown name', '2 zorblets~'],
  ['two fractions in a row', '½¼ TL Zimt'],
])('marks %s as doubtful', (_, line) => {
  expect(scanItem(line)?.is_doubtful).toBe(true);
});

it.each([
  ['250 9 Mehl', '250 g Mehl'],
  ['11/2 cups milk', '1 1/2 cups milk'],
  ['l lemon', '1 lemon'],
  ['½ | Milch', '½ l Milch'],
  ['1 1 Milch', '1 l Milch'],
  ['1 Sehalotte~', '1 Schalotte'],
])('corrects "%s" to "%s" and marks it as doubtful', (line, text) => {
  expect(scanItem(line)).toMatchObject({ text, is_doubtful: true });
});

it.each([
  ['¼ 1 Milch', '¼ l Milch'],
  ['25o g Mehl', '250 g Mehl'],
  ['2EL WaInussöl', '2 EL Walnussöl'],
  ['1oz cheddar', '1oz cheddar'],
  ['2 EL ÖI', '2 EL Öl'],
])('reads the look-alike characters of "%s" as "%s"', (line, text) => {
  expect(scanItem(line)?.text).toBe(text);
});
