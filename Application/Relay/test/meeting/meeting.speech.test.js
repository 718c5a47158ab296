import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeetingCard } from '../../cards/meeting/buildMeetingCard.js';
import { createTextInput } from '../support/cardInputs.js';
import { createMeeting, extractItems, extractTexts, SMALL_TALK } from '../support/meetingInputs.js';

const NON_TASKS = {
  'finished work': 'I already sent the invoice.',
  'a negation': "I won't order the chairs.",
  'a declined request': 'Can you book the hall? No need, it is ours all week.',
  'a retracted proposal': 'We need to order the banners. Actually, scratch that.',
  'a supposition': "Suppose the deal closes, we'll hire a lawyer.",
  'a doubt': "I don't think we need to update the manual.",
  'an idle idea': 'We could maybe rewrite the scheduler someday.',
  'a habit': "Usually I'll send a reminder.",
  'an open question': 'Do we need to call the landlord?',
  'a relative clause': 'These are the parts that we need to order.',
  'a prediction': "You'll get a confirmation tomorrow.",
  'screen sharing': "I'll share my screen.",
  'handing over': "I'll ask Greta to present the figures.",
  'a request for a spoken update': 'Can you give us an update on the release?',
  'a remark': "I'll ask a question about the budget.",
  'a plan for the break': "I'll get a coffee.",
  'an invitation to speak': "I'll ask Greta to say a few words about the appeal.",
  'moving on': "Let's move on to the budget.",
  'a message without a subject': "I'll send you a note.",
  'a promise without an object': "I'll do that.",
};
for (const [name, speech] of Object.entries(NON_TASKS)) {
  test(`makes no task of ${name}`, () => {
    assert.deepEqual(extractTexts(speech), []);
  });
}

const OWNERS = {
  'the subject': ['Kwame will update the price list.', 'Kwame'],
  'a name before a request': ['Sofia, can you update the price list?', 'Sofia'],
  'a name after a request': ['Can you update the price list, Sofia?', 'Sofia'],
  'a name that a stray stop cut off': ['Sofia. Can you update the price list?', 'Sofia'],
  'a titled name': ['Dr. Patel is going to update the price list.', 'Dr. Patel'],
  'a role': ['The design team will update the price list.', 'Design team'],
  'nobody for an unnamed speaker': ["I'll update the price list for Sofia.", null],
  'nobody for a person who is thanked': ['Thanks Sofia, can you update the price list?', null],
};
for (const [name, [speech, expected]] of Object.entries(OWNERS)) {
  test(`takes as the owner ${name}`, () => {
    assert.deepEqual(
      extractItems(speech).map(({ owner }) => owner),
      [expected],
    );
  });
}

test('takes owners from speaker labels', () => {
  const { actionItems } = buildMeetingCard(
    createTextInput(
      "[00:01] Ines: I'll draft the agenda. Can you book the hall?",
      '[00:09] Theo: Sure.',
    ),
  );
  assert.deepEqual(
    actionItems.map(({ owner }) => owner),
    ['Ines', 'Theo'],
  );
});

test('takes a dictated list of imperatives', () => {
  assert.deepEqual(extractTexts('Call the dentist. Book the hotel.'), [
    'Call the dentist',
    'Book the hotel',
  ]);
});

test('mends stray stops in a short recording without "I" or "we"', () => {
  const [{ text, dueDate }] = buildMeetingCard(
    createTextInput('Sofia will send the. Budget to finance.', 'By Friday.'),
  ).actionItems;
  assert.deepEqual([text, dueDate], ['Send the budget to finance', '2027-03-05']);
});

test('splits two coordinated tasks', () => {
  assert.deepEqual(extractTexts("I'll call the florist and then book a taxi."), [
    'Call the florist',
    'Book a taxi',
  ]);
});

test('keeps two steps on one object together', () => {
  assert.deepEqual(extractTexts("I'll print the form and sign it."), [
    'Print the form and sign it',
  ]);
});

test('accepts a verbless assignment only while tasks are handed out', () => {
  assert.deepEqual(extractTexts('Nadia, the seating plan.'), []);
  assert.deepEqual(extractTexts('Now the action items. Nadia, the seating plan.'), [
    'Work on the seating plan',
  ]);
});

test('reads a round of assignments by role', () => {
  const items = extractItems(
    'Now the action items.',
    'For the treasurer, the grant report.',
    'For the secretary, room bookings.',
  );
  assert.deepEqual(
    items.map(({ text, owner }) => [text, owner]),
    [
      ['Work on the grant report', 'Treasurer'],
      ['Work on room bookings', 'Secretary'],
    ],
  );
});

test('merges a request and a promise that use different verbs of sending', () => {
  assert.equal(extractTexts('Can you email the rota?', "I'll send the rota to Hugo.").length, 1);
});

test('merges a repeated task and keeps the owner and deadline of either mention', () => {
  const items = extractItems(
    'We need to send the survey by Friday.',
    SMALL_TALK,
    'Hugo will send the customer survey.',
  );
  assert.deepEqual(
    items.map(({ text, owner, dueDate }) => [text, owner, dueDate]),
    [['Send the customer survey', 'Hugo', '2027-03-05']],
  );
});

test('keeps tasks apart that differ in their recipient', () => {
  assert.equal(
    extractTexts("I'll send the annual report to Hugo.", "I'll send the annual report to Ines.")
      .length,
    2,
  );
});

test('reads a deadline that precedes the promise', () => {
  assert.equal(extractItems("Tomorrow I'll call the plumber.")[0].dueDate, '2027-03-04');
});

test('ignores a day that belongs to an earlier clause', () => {
  assert.equal(extractItems("It broke on Monday, so I'll call the plumber.")[0].dueDate, null);
});

test('points the source at the words as spoken', () => {
  const input = createMeeting("Fine. So I'll, uh, call the plumber.");
  const [{ source }] = buildMeetingCard(input).actionItems;
  assert.deepEqual(source, {
    quote: "So I'll, uh, call the plumber.",
    offset: input.transcript.indexOf('So I'),
  });
});

test('finds a task in the last line of two hours of talk', () => {
  const input = createTextInput(...Array(1300).fill(SMALL_TALK), "I'll file the tax return.");
  assert.deepEqual(
    buildMeetingCard(input).actionItems.map(({ text }) => text),
    ['File the tax return'],
  );
});

test('titles a meeting with its announced topic', () => {
  assert.equal(
    buildMeetingCard(createMeeting("We're here to discuss the summer fair.")).title,
    'Summer fair',
  );
});

test('rejects input without words', () => {
  assert.throws(() => buildMeetingCard(createTextInput('... 12 ...')), { code: 'no_text' });
});

const OTHER_LANGUAGES = {
  German: [
    'Das Wetter ist heute schlecht und die Bahn war zu spät. Ich schicke euch bis Freitag das Angebot.',
    'Ich schicke euch das Angebot',
  ],
  French: [
    'La réunion est presque terminée et les chiffres sont bons. Je vais envoyer le devis vendredi.',
    'Envoyer le devis',
  ],
  Chinese: ['这个月的销量不错。小王负责周五前提交预算报告。', '小王负责提交预算报告'],
};
for (const [language, [speech, expected]] of Object.entries(OTHER_LANGUAGES)) {
  test(`finds a task and its deadline in ${language}`, () => {
    const { actionItems } = buildMeetingCard(createTextInput(speech));
    assert.deepEqual(
      actionItems.map(({ text, dueDate }) => [text, dueDate]),
      [[expected, '2027-03-05']],
    );
  });
}
