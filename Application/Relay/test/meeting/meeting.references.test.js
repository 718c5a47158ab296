import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractTexts } from '../support/meetingInputs.js';

const RESOLVED_REFERENCES = {
  'a pronoun after talk that names nothing': [
    "The fire alarm is faulty. Oh no, again? Yes, I am afraid so, and I do not know why. I'll replace it.",
    'Replace the fire alarm',
  ],
  'a pronoun for a subject with a complement': [
    "The lease with Harbourside has expired. I'll renew it.",
    'Renew the lease with Harbourside',
  ],
  'a pronoun for a possession': [
    "Hugo's pull request is waiting. I'll review it.",
    "Review Hugo's pull request",
  ],
  'a pronoun for an appraised thing': [
    "There is a great podcast. I'll forward it.",
    'Forward the podcast',
  ],
  'a pronoun after a contracted "is"': [
    "The leaflet's finished. I'll print it.",
    'Print the leaflet',
  ],
  'a pronoun after a preposition': [
    "We have a water leak. I'll look into that.",
    'Look into the water leak',
  ],
  '"a new one"': [
    "The office kettle is broken. I'll order a new one.",
    'Order a new office kettle',
  ],
  'a shortened name': [
    "The guest list is out of date. I'll update the list.",
    'Update the guest list',
  ],
};
for (const [name, [speech, expected]] of Object.entries(RESOLVED_REFERENCES)) {
  test(`names the object given ${name}`, () => {
    assert.deepEqual(extractTexts(speech), [expected]);
  });
}

test('does not reach past a later subject for an antecedent', () => {
  assert.deepEqual(extractTexts("We signed the lease. Payroll is late. I'll chase it."), []);
});

test('adds what "on that" refers to as the topic', () => {
  assert.deepEqual(extractTexts("The lift is stuck. I'll follow up with the landlord on that."), [
    'Follow up with the landlord (re: lift)',
  ]);
});

test('adds a recurring topic to a task that names none', () => {
  assert.deepEqual(
    extractTexts("The login page is slow. People hate the login page. I'll file a ticket."),
    ['File a ticket (re: login page)'],
  );
});

test('does not take a passing remark for the topic', () => {
  assert.deepEqual(extractTexts("Hugo is at a trade fair. I'll file a ticket."), ['File a ticket']);
});

test('adds no topic to a task that stands alone', () => {
  assert.deepEqual(
    extractTexts("The login page is slow. People hate the login page. I'll book the hall."),
    ['Book the hall'],
  );
});
