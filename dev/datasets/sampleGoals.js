// Each note is [week, rating, measuredValue, note, source].
const GOALS = [
  {
    fields: {
      area: 'Reading fluency',
      text: 'Maya will read a grade 3 passage aloud at 90 words a minute with 95% accuracy in 3 of 4 trials.',
      method: 'Timed passages, every two weeks',
      unit: 'words a minute',
      baselineValue: 52,
      targetValue: 90,
    },
    notes: [
      [-16, 'none', 53, 'First probe of the year.'],
      [-12, 'emerging', 58, null],
      [-9, 'progressing', 66, 'Self-corrects more often.'],
      [-4, 'regressed', 61, 'Reading at bedtime was slower this week.', 'parent_observation'],
      [-1, 'progressing', 74, 'Fewer pauses on longer words.'],
    ],
  },
  {
    fields: {
      area: 'Speech',
      text: 'Maya will produce /r/ and /r/ blends in sentences with 80% accuracy over three sessions in a row.',
      unit: '%',
      baselineValue: 35,
      targetValue: 80,
    },
    notes: [
      [-11, 'emerging', 45, 'Accurate in single words.'],
      [-4, 'progressing', 60, 'Blends are still hard in conversation.'],
    ],
  },
  {
    fields: {
      area: 'Attention',
      text: 'During 20 minutes of independent work, Maya will stay on task with no more than 1 adult prompt on 4 of 5 days.',
      unit: 'prompts',
      baselineValue: 5,
      targetValue: 1,
    },
    notes: [
      [-11, 'none', 5, null],
      [-5, 'emerging', 3, 'The desk checklist helps.'],
    ],
  },
  {
    fields: {
      area: 'Writing',
      text: 'Given a graphic organizer, Maya will write a five-sentence paragraph with a topic sentence, three details and a closing sentence in 3 of 4 samples.',
      baseline: 'Writes two related sentences with help.',
      criteria: '3 of 4 classroom samples',
    },
    notes: [[-11, 'emerging', null, 'Three sentences with a topic.']],
  },
  {
    fields: {
      area: 'Math',
      text: 'Maya will solve two-step word problems with addition and subtraction within 1,000 with 80% accuracy on three probes in a row.',
    },
    notes: [],
  },
  {
    fields: {
      area: 'Social skills',
      text: 'When she needs help or a break, Maya will ask an adult in words in 4 of 5 observed chances, across two settings.',
    },
    notes: [
      [-6, 'progressing', null, 'Asked for a break on her own at scouts.', 'parent_observation'],
    ],
  },
  {
    fields: {
      area: 'Fine motor',
      text: 'Maya will cut along a curved line within a quarter inch in 4 of 5 tries.',
      status: 'met',
    },
    notes: [[-11, 'met', null, 'Met in three sessions in a row.']],
  },
];

export function addSampleGoals({ addRecord, childId, getDate }) {
  for (const { fields, notes } of GOALS) {
    const goal = addRecord('goals', { childId, status: 'active', ...fields });
    for (const [week, rating, measuredValue, note, source = 'school_report'] of notes) {
      addRecord('progressNotes', {
        goalId: goal.id,
        date: getDate(week, 4),
        rating,
        measuredValue,
        note,
        source,
      });
    }
  }
}
