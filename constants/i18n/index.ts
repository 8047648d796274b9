import { common } from './en/common';
import { data } from './en/data';
import { measurements } from './en/measurements';
import { profile } from './en/profile';
import { storage } from './en/storage';
import { validation } from './en/validation';

/** Every word that the user reads. */
export const strings = { common, data, measurements, profile, storage, validation };
