/** Abbreviations, and misspellings that are too short or too distant for `correctSpelling`. */
export const WORD_REPLACEMENTS = `how: hw hoe; many: mny meny mani; much: mch muh;
  what: wat wht wot; whats: wats whts; when: wen whn whe; was: ws wos wuz; did: dd;
  have: hav hv hve; from: frm fom; long: lng; time: tme; take: tke; salt: slt; were: wre; than: thn;
  past: pst; more: mre; the: th; last: lst; this: ths dis tis; please: pls plz; thanks: thx ty ta;
  you: u; are: r; with: w wth wih; number: num nr; day: dy; days: d dys das; week: wk wek;
  weeks: wks; month: mo mth; months: mos mths; year: yr yer yar; years: yrs; hours: h hr hrs;
  minutes: min mins; yesterday: yday; today: 2day tonight; previous: prev; attack: atak;
  attacks: ataks attax; tinnitus: tinitis tinnitis; nauseous: nautious naseous nauseus;
  nausea: nausia nauzea; caffeine: cafine; january: jan; february: feb; march: mar; april: apr;
  june: jun; july: jul; august: aug; september: sep sept; october: oct; november: nov;
  december: dec; monday: mon; tuesday: tue tues; wednesday: wed weds; thursday: thu thur thurs;
  friday: fri;
  water: h20; christmas: xmas; 1: one; 2: two couple; 3: three; 4: four; 5: five; 6: six; 7: seven;
  8: eight; 9: nine; 10: ten; 11: eleven; 12: twelve; 13: thirteen; 14: fourteen; 15: fifteen;
  16: sixteen; 17: seventeen; 18: eighteen; 19: nineteen; 20: twenty; 30: thirty; 40: forty;
  50: fifty; 60: sixty; 70: seventy; 80: eighty; 90: ninety; 100: hundred; 1st: first; 2nd: second;
  3rd: third; 4th: fourth; 5th: fifth; 6th: sixth; 7th: seventh; 8th: eighth; 9th: ninth;
  10th: tenth`;

/** Words that people find hard to spell. They are recognized with two wrong letters. */
export const HARD_WORDS = `episodes episode vertigo tinnitus dizziness nauseous vomiting caffeine
  alcohol average severity duration medication audiogram menieres headache yesterday fortnight
  january february september november december wednesday`;

/** Real words that resemble a word of the vocabulary, and must never be corrected to it. */
export const PROTECTED_WORDS = `lots race store
  aura black bring boat butter batter dairy dare dawn dirt doze fall
  fell flood fuel heating hell least list lung mess must moan nose noisy post pull rise roam sale
  scare scared shit shot sore spill steak stuck stuffed talk table them thin though trend trends
  visiting waiter wall while wont word worst`;
