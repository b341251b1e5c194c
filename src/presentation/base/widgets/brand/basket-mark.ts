interface MarkColors {
  basket: string;
  tomato: string;
}

/** The Korbello mark on a 96 × 96 canvas. The app, its icon, its splash image and its favicon all draw this. */
export function drawBasketMark({ basket, tomato }: MarkColors): string {
  const slat = (x: number) => `M${x} 59a3 3 0 0 1 6 0v13a3 3 0 0 1-6 0z`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
    <path d="M22 44v-4a26 26 0 0 1 52 0v4" fill="none" stroke="${basket}" stroke-width="5"/>
    <path d="M30.5 39a11 11 0 0 1 22 0z" fill="${tomato}"/>
    <path d="M54.5 39c-1-8 3-12.5 10-13c1.5 7-2 12-10 13z" fill="${basket}"/>
    <rect x="10" y="41" width="76" height="8" rx="4" fill="${basket}"/>
    <path fill-rule="evenodd" fill="${basket}"
      d="M16 51h64l-6 26a9 9 0 0 1-9 7H31a9 9 0 0 1-9-7z${slat(31)}${slat(45)}${slat(59)}"/>
  </svg>`;
}
