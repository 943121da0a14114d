import { z } from 'zod';

const WORDS_PER_MINUTE = 200;
const MAX_TITLE_LENGTH = 60;

const SECTION_TOPICS = {
  investing: [
    'emergencyFund',
    'debt',
    'compoundGrowth',
    'indexFunds',
    'fees',
    'risk',
    'retirement',
    'childSavings',
  ],
  home: ['electrical', 'plumbing', 'heatingAndCooling', 'exterior'],
  tips: ['mealPrep', 'cleaning', 'kidSchedules', 'savingMoney', 'mentalLoad', 'selfCare'],
} as const;

const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
const noDifficultySchema = z.null().default(null);

const frontMatterSchema = z.discriminatedUnion('section', [
  z.strictObject({
    section: z.literal('investing'),
    topic: z.enum(SECTION_TOPICS.investing),
    title: titleSchema,
    difficulty: noDifficultySchema,
  }),
  z.strictObject({
    section: z.literal('home'),
    topic: z.enum(SECTION_TOPICS.home),
    title: titleSchema,
    difficulty: z.enum(['easy', 'medium', 'hard']),
  }),
  z.strictObject({
    section: z.literal('tips'),
    topic: z.enum(SECTION_TOPICS.tips),
    title: titleSchema,
    difficulty: noDifficultySchema,
  }),
]);

export type Article = z.output<typeof frontMatterSchema> & {
  id: string;
  /** Markdown. A block quote is a safety callout, titled by a level 3 heading. */
  body: string;
  readMinutes: number;
};

interface ArticleSource {
  id: string;
  frontMatter: unknown;
  body: string;
}

/** Returns the text of each heading, paragraph and list item. Each must occupy one source line. */
export function listTextBlocks(markdown: string): string[] {
  return markdown
    .split('\n')
    .map((line) => line.replace(/^(?:> ?)?(?:#+ |- |\d+\. )?/, '').replaceAll('**', ''))
    .filter((line) => line !== '');
}

export function countWords(markdown: string): number {
  return listTextBlocks(markdown).join(' ').match(/\S+/g)?.length ?? 0;
}

export function createArticle({ id, frontMatter, body }: ArticleSource): Article {
  const result = frontMatterSchema.safeParse(frontMatter);
  if (!result.success) {
    throw new Error(`frontMatter of article ${id} is invalid:\n${z.prettifyError(result.error)}`);
  }
  const wordCount = countWords(body);
  if (wordCount === 0) throw new Error(`body of article ${id} must not be empty`);
  return { id, ...result.data, readMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE), body };
}

/** Returns the following article of the same section. The first follows the last. */
export function getNextArticle(articles: readonly Article[], article: Article): Article {
  const sectionArticles = articles.filter(({ section }) => section === article.section);
  const index = sectionArticles.findIndex(({ id }) => id === article.id);
  return sectionArticles[(index + 1) % sectionArticles.length] ?? article;
}

/** Returns the task for a home guide. Its notes list the guide's tools. */
export function createGuideTask({ title, body }: Article): { title: string; notes: string } {
  const [, toolList = ''] = /^## What you need\n\n((?:- .+\n)+)/m.exec(body) ?? [];
  const noteLines = [
    'You’ll need:',
    ...listTextBlocks(toolList).map((tool) => `• ${tool}`),
    '',
    'The steps and safety notes are in Learn, under Home upkeep.',
  ];
  return { title, notes: noteLines.join('\n') };
}
