import type { Story } from './records';
import { foldText } from './words';

const foldedStories = new WeakMap<Story, string>();

function searchableText(story: Story): string {
  const { title, situation, task, action, result, tags } = story;
  const text =
    foldedStories.get(story) ?? foldText([title, situation, task, action, result, ...tags].join(' '));
  foldedStories.set(story, text);
  return text;
}

/** The stories with this tag that hold every word of the query. */
export function searchStories(stories: readonly Story[], query: string, tag: string | null): Story[] {
  const terms = foldText(query).split(' ').filter(Boolean);
  return stories.filter(
    (story) =>
      (tag === null || story.tags.includes(tag)) &&
      terms.every((term) => searchableText(story).includes(term)),
  );
}
