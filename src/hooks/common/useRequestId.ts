import { useState } from 'react';
import { newId } from '../../services';

/** One id for a screen's lifetime, so that saving again after a lost answer doubles nothing. */
export const useRequestId = () => useState(newId)[0];
