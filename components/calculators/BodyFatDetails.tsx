import { BandedScale } from '@/components/charts/BandedScale';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { estimateBodyFat } from '@/domain/bodyFat';
import {
  classifyByAge,
  classifyBySex,
  getAgeBands,
  getBodyFatCaution,
  getBodyFatNotes,
  SEX_BANDS,
} from '@/domain/bodyFatCategories';
import { ADULT_AGE_YEARS } from '@/domain/profile';

import { BodyCompositionCard } from './BodyCompositionCard';
import type { DetailsProps } from './DeferredDetails';

const SCALE_MAX_PERCENT = { male: 40, female: 50 };

export function BodyFatDetails({ values }: DetailsProps) {
  const result = estimateBodyFat(values);
  if (result.status !== 'valid') return null;

  const text = strings.bodyFat;
  const { ageYears } = values;
  const { percent } = result;
  const { sex } = result.measurements;
  const caution = getBodyFatCaution(percent, sex);
  const notes = ageYears === null ? [] : getBodyFatNotes(percent, sex, ageYears);
  const max = SCALE_MAX_PERCENT[sex];

  return (
    <>
      {caution && <Notice tone="caution" message={text.cautions[caution]} />}
      <Card title={text.forSex(sex)} subtitle={text.sexScaleSource}>
        <BandedScale
          title={text.forSex(sex)}
          bands={SEX_BANDS[sex]}
          range={{ min: SEX_BANDS[sex][0].from, max }}
          value={percent}
          category={classifyBySex(percent, sex)}
        />
      </Card>
      {ageYears === null ? (
        <Notice message={text.ageInvitation} />
      ) : (
        <Card
          title={text.ageScaleTitle(sex, ageYears)}
          subtitle={ageYears < ADULT_AGE_YEARS ? text.adolescentScaleSource : text.adultScaleSource}
        >
          <BandedScale
            title={text.ageScaleTitle(sex, ageYears)}
            bands={getAgeBands(sex, ageYears)}
            range={{ min: 0, max }}
            value={percent}
            category={classifyByAge(percent, sex, ageYears)}
          />
          {notes.length > 0 && (
            <Notice message={notes.map((note) => text.notes[note]).join('\n\n')} />
          )}
        </Card>
      )}
      <BodyCompositionCard estimate={result} ageYears={ageYears} weightKg={values.weightKg} />
    </>
  );
}
