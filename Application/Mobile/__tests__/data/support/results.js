const createSource = (quote, y) => ({
  quote,
  page: 1,
  box: { x: 0.1, y, width: 0.8, height: 0.05 },
});

export const TRANSCRIPTION = {
  transcript:
    'Thanks for joining.\nPriya will send the budget by Friday.\nSomeone should book the venue.',
  language: 'en',
  segments: [
    { start: 0.5, end: 2, text: 'Thanks for joining.' },
    { start: 3, end: 7, text: 'Priya will send the budget by Friday.' },
    { start: 9, end: 12, text: 'Someone should book the venue.' },
  ],
};

/** One small result of each type, shaped as the relay sends it. */
export const RESULTS = {
  menu: {
    title: 'Tasca do Largo',
    menuLanguage: 'pt',
    sourceText: 'Tasca do Largo\nAmêijoas à Bulhão Pato 14,50\nCaldo verde 4,00\nPão 1,20',
    dishes: [
      {
        rank: 1,
        originalName: 'Amêijoas à Bulhão Pato',
        translatedName: 'Clams with garlic and coriander',
        price: '14.50',
        currency: 'EUR',
        allergens: ['molluscs'],
        printedAllergens: ['molluscs'],
        dietConflicts: ['vegetarian', 'vegan'],
        phrase: 'Queria amêijoas à Bulhão Pato, por favor.',
        reason: 'A local speciality',
        source: createSource('Amêijoas à Bulhão Pato 14,50', 0.2),
      },
      {
        rank: 2,
        originalName: 'Caldo verde',
        translatedName: 'Kale soup',
        price: '4.00',
        currency: 'EUR',
        phrase: 'Queria caldo verde, por favor.',
        reason: 'Good value',
        source: createSource('Caldo verde 4,00', 0.3),
      },
    ],
    otherDishes: [
      {
        originalName: 'Pão',
        translatedName: 'Bread',
        price: '1.20',
        currency: 'EUR',
        allergens: ['gluten'],
        phrase: 'Queria pão, por favor.',
        source: createSource('Pão 1,20', 0.4),
      },
    ],
  },
  meeting: {
    title: 'Launch planning',
    actionItems: [
      {
        text: 'Send the budget',
        owner: 'Priya',
        dueDate: '2099-03-06',
        computedFrom: 'From “by Friday”',
        source: { quote: 'Priya will send the budget by Friday.', offset: 20 },
      },
      { text: 'Book the venue', source: { quote: 'Someone should book the venue.', offset: 58 } },
    ],
  },
  study: {
    title: 'Rock types',
    sourceText: 'Basalt: a fine-grained volcanic rock\nMarble: metamorphosed limestone',
    flashcards: [
      {
        front: 'What is basalt?',
        back: 'A fine-grained volcanic rock',
        source: createSource('Basalt: a fine-grained volcanic rock', 0.2),
      },
      {
        front: 'What is marble?',
        back: 'Metamorphosed limestone',
        source: createSource('Marble: metamorphosed limestone', 0.3),
      },
    ],
    quizQuestions: [
      {
        question: 'Which rock is metamorphosed limestone?',
        options: ['Basalt', 'Marble', 'Granite', 'Shale'],
        correctIndex: 1,
        explanation: 'Marble: metamorphosed limestone',
        source: createSource('Marble: metamorphosed limestone', 0.3),
      },
    ],
  },
  document: {
    title: 'Water bill',
    sourceText: 'Water bill\nAmount due £48.20\nPay by 20 March 2099\nLate payments incur a fee',
    keyFacts: [
      { label: 'Amount due', value: '£48.20', source: createSource('Amount due £48.20', 0.2) },
    ],
    attentionItems: [
      {
        text: 'Late payments incur a fee',
        severity: 'warning',
        source: createSource('Late payments incur a fee', 0.4),
      },
    ],
    keyDates: [
      {
        label: 'Payment due',
        date: '2099-03-20',
        source: createSource('Pay by 20 March 2099', 0.3),
      },
    ],
  },
  email: { subject: 'Follow-up: Launch planning', body: 'Hi all,\n\n- Send the budget (Priya)' },
};
