import { router } from 'expo-router';

/** `resume` names an unfinished or saved answer to go on with, and `again` an attempt to answer afresh. */
export function openAnswer(
  questionId: string,
  from: { resume?: string; again?: string } = {},
  how: 'navigate' | 'replace' = 'navigate',
): void {
  router[how]({ pathname: '/answer/[questionId]', params: { questionId, ...from } });
}

export function openResult(attemptId: string, how: 'navigate' | 'replace' = 'navigate'): void {
  router[how]({ pathname: '/result/[attemptId]', params: { attemptId } });
}

export function openPanel(panelId: string): void {
  router.navigate({ pathname: '/panels/[panelId]', params: { panelId } });
}

export const NEW_STORY = 'new';

export function openStory(storyId: string): void {
  router.navigate({ pathname: '/story/[storyId]', params: { storyId } });
}

/** Back, or Home when the screen was opened by a link. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
