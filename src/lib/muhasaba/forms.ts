import { z } from 'zod';

import { removeInvisibleCharacters } from '@/lib/input/invisible-characters';

import { MAX_REFLECTION_LENGTH, type WeeklyReview } from './records';

export const REFLECTION_NAMES = ['q1', 'q2', 'q3'] as const;

export type Reflections = Pick<WeeklyReview, (typeof REFLECTION_NAMES)[number]>;

/** The error codes that the form schemas report as messages. */
export type TextError = 'empty' | 'tooLong' | 'noReflection';

function hasVisibleText(text: string): boolean {
  return removeInvisibleCharacters(text).trim() !== '';
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, 'tooLong' satisfies TextError);
}

export type TextForm = { text: string };

export function createTextFormSchema(maxLength: number, isOptional: boolean): z.ZodType<TextForm, TextForm> {
  return z.object({
    text: createTextSchema(maxLength).refine(
      (text) => isOptional || hasVisibleText(text),
      'empty' satisfies TextError,
    ),
  });
}

const reflectionSchema = createTextSchema(MAX_REFLECTION_LENGTH);

export const reviewFormSchema = z
  .object({ q1: reflectionSchema, q2: reflectionSchema, q3: reflectionSchema })
  .refine((reflections) => Object.values(reflections).some(hasVisibleText), {
    path: ['q1'],
    error: 'noReflection' satisfies TextError,
  });
