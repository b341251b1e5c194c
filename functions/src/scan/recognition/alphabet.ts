/** The class that connectionist temporal classification (CTC) emits between characters. */
export const BLANK_CLASS = 0;

/** The character of each output class of the character head. Changing it requires new weights. */
export const ALPHABET = [
  '',
  ...' 0123456789½¼¾⅓⅔⅛⅜',
  ...'abcdefghijklmnopqrstuvwxyzäöüßéèêàâçîñû',
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÜÉ',
  ...'.,:;!?\'"()/-–&%+*=#@|°•',
];
