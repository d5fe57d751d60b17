import { z } from 'zod';

import { tidyFillerList } from './fillers';
import { REQUEST_LIMITS } from './limits';

export const TARGET_SECONDS = { min: 60, max: 300, initial: 120 } as const;
const TITLE = { min: 3, max: REQUEST_LIMITS.storyTitle };
const FILLER_LIST = { entries: 40, characters: 40 };
const STORY_PART_CHARACTERS = 5000;

const titleRule = `The title needs ${TITLE.min} to ${TITLE.max} characters.`;
const storyPart = z
  .string()
  .max(
    STORY_PART_CHARACTERS,
    `Keep this part to ${STORY_PART_CHARACTERS.toLocaleString('en-US')} characters.`,
  );

export const storyFormSchema = z.object({
  title: z
    .string()
    .overwrite((title) =>
      title
        .normalize()
        .replace(/[\s\u200b]+/g, ' ')
        .trim(),
    )
    .min(TITLE.min, titleRule)
    .max(TITLE.max, titleRule),
  situation: storyPart,
  task: storyPart,
  action: storyPart,
  result: storyPart,
  tags: z.array(z.string()),
});
export type StoryForm = z.infer<typeof storyFormSchema>;

function splitEntries(typed: string): string[] {
  return typed.split(/[,;，\n]/).filter((entry) => entry.trim());
}

/** The form that adds one entry, or several with commas between them, to a filler list. */
export function fillerFormSchema(
  list: readonly string[],
): z.ZodType<{ entries: string[] }, { entries: string }> {
  const isWords = (entry: string): boolean => tidyFillerList([entry]).length > 0;
  return z.object({
    entries: z
      .string()
      .transform(splitEntries)
      .refine((added) => added.length > 0 && added.every(isWords), 'Enter a word or phrase, without symbols.')
      .transform((added) => tidyFillerList([...list, ...added]))
      .refine((all) => all.length > list.length, 'That is already on the list.')
      .refine(
        (all) => all.length <= FILLER_LIST.entries,
        `The list holds up to ${FILLER_LIST.entries} entries.`,
      )
      .refine(
        (all) => all.every((entry) => entry.length <= FILLER_LIST.characters),
        `Keep each entry to ${FILLER_LIST.characters} characters.`,
      ),
  });
}
