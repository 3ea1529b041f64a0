import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for the life of a form, so that saving again after a lost answer makes no second copy. */
export default function useNewId() {
  return useState(randomUUID)[0];
}
