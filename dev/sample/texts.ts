/** Pieces of an answer, as a recognizer would write them. */
export const SAMPLE_SENTENCES = [
  'my first priority is the safety of the crew and the people we serve',
  'so I would start by getting the facts before I decide anything',
  'I would meet with the officer in private and um listen to their side',
  'then I would explain what the policy says and why it matters',
  'we would agree on what kind of help is needed and set a date to check on it',
  'I would like to look at the other shifts too so that we fix the pattern',
  'you know I would document each step and brief the battalion chief',
  'after that I would build it into our station drills',
  'basically I own the result and I would follow up in thirty days',
  'in the end the public has to be able to trust every company in my station',
];

export const SAMPLE_STORIES = [
  {
    title: 'Warehouse mayday, second alarm',
    situation: 'A firefighter was pinned by falling racks about 80 feet inside a furniture warehouse.',
    task: 'I had the rapid intervention team.',
    action: 'I confirmed the location by radio, took a search line in and called for a second team.',
    result: 'We were out in eleven minutes. The battalion now drills wide-area search every quarter.',
    tags: ['Incident command', 'Safety and wellness'],
  },
  {
    title: 'Probationer who could not throw a ladder',
    situation: 'Our probationer failed the 24-foot ladder evaluation twice.',
    task: 'I had six shifts before the final try.',
    action: 'I filmed each throw, fixed the footwork first and set twenty minutes of practice every morning.',
    result: 'They passed with time to spare and now teach it at the academy.',
    tags: ['Training', 'Leadership'],
  },
  {
    title: 'Smoke alarm drive in the mobile home park',
    situation: 'We ran three fires there in one winter, none with a working alarm.',
    task: 'I asked to run a door-to-door drive.',
    action: 'I found a donor, recruited two interpreters and split the park among three companies.',
    result: 'We installed 212 alarms over two weekends.',
    tags: ['Community'],
  },
];
