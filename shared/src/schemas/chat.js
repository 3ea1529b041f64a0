import * as z from 'zod';
import { LIMITS } from '../rules/limits.js';
import { id, paging, requiredText } from './fields.js';

export const questionSchema = z.object({
  id: requiredText('An id', 64),
  vehicleId: id,
  text: requiredText('A question', LIMITS.questionLength),
});

export const chatFilterSchema = z.object({ vehicleId: id, ...paging });

export const answerIdOf = (questionId) => `${questionId}:answer`;
