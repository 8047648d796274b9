import { about } from './en/about';
import { bodyFat } from './en/bodyFat';
import { calculators } from './en/calculators';
import { common } from './en/common';
import { data } from './en/data';
import { journal } from './en/journal';
import { measurements } from './en/measurements';
import { nutrients } from './en/nutrients';
import { products } from './en/products';
import { profile } from './en/profile';
import { recipes } from './en/recipes';
import { storage } from './en/storage';
import { substitute } from './en/substitute';
import { validation } from './en/validation';

/** Every word that the user reads. */
export const strings = {
  about,
  bodyFat,
  calculators,
  common,
  data,
  journal,
  measurements,
  nutrients,
  products,
  profile,
  recipes,
  storage,
  substitute,
  validation,
};
