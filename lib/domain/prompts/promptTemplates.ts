import type {BrandProfile} from '../../../types/model';

export interface ContentPromptValues {
  topicTitle: string;
  cardTitleLength: number;
  cardBodyLength: number;
  threadLength: number;
}

export interface TopicPromptValues {
  topicCount: number;
  themeHint: string;
  recentTitles: string[];
}

/** The wording of both prompts in one language. */
export interface PromptTemplates {
  formatContentRequest(
    profile: BrandProfile,
    values: ContentPromptValues,
  ): string;
  formatTopicRequest(profile: BrandProfile, values: TopicPromptValues): string;
  /** The last line of every prompt. It identifies a prompt that is pasted back. */
  closingLine: string;
}

/** Joins the lines that are present. An empty string is a blank line. */
export function joinPromptLines(lines: (string | false)[]): string {
  return lines.filter(line => line !== false).join('\n');
}
