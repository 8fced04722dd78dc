const NUMBERS = {
  en: 'one two three four five six seven eight nine ten eleven twelve',
  it: 'uno due tre quattro cinque sei sette otto nove dieci undici dodici',
  fr: 'un deux trois quatre cinq six sept huit neuf dix onze douze',
};

const numbersIn = (language, course) => ({
  ...course,
  subject: 'Languages',
  description: 'The numbers from one to twelve.',
  version: 1,
  digest: language,
  items: NUMBERS.en.split(' ').map((answer, index) => ({
    id: answer,
    prompt: NUMBERS[language].split(' ')[index],
    answer,
    distractors: [],
    promptLang: language,
    answerLang: 'en',
    promptSayAs: '',
    answerSayAs: '',
  })),
});

export const cannedCourses = () => [
  numbersIn('fr', { id: 'french-numbers', title: 'French numbers', premium: true }),
  numbersIn('it', { id: 'italian-numbers', title: 'Italian numbers', premium: false }),
];
