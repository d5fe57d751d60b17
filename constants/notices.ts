export const DISCLAIMER =
  'Practice feedback only. It is not an official evaluation and does not predict any real board’s result.';

/** What a user accepts at first run, and can read again in Settings. */
export const NOTICES = [
  {
    icon: 'school-outline',
    title: 'For practice only',
    text: 'Scores are not an official evaluation, and no result is guaranteed. Next Bugle is not affiliated with any department, commission or testing agency, and no question comes from a real exam.',
  },
  {
    icon: 'mic-outline',
    title: 'Your voice',
    text: 'Your phone’s speech service (Apple’s or Google’s) hears the audio and turns it into text. Next Bugle keeps no audio.',
  },
  {
    icon: 'cloud-upload-outline',
    title: 'What grading sends',
    text: 'When you ask for a grade, an AI model receives the question and any follow-up, your rank, your answer’s text, its duration, pace and filler count, and your story titles. It never receives audio or the text of a story.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Your records',
    text: 'There is no account. Answers, scores and stories stay on this phone, outside its backups, unless you export them.',
  },
] as const;
