import { BandedScale } from '@/components/charts/BandedScale';
import { createAgeScale, createSexScale } from '@/components/charts/bodyScales';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { estimateBodyFat } from '@/domain/bodyFat';
import { getBodyFatCaution, getBodyFatNotes } from '@/domain/bodyFatCategories';
import { ADULT_AGE_YEARS } from '@/domain/profile';

import { BodyCompositionCard } from './BodyCompositionCard';
import type { DetailsProps } from './DeferredDetails';

export function BodyFatDetails({ values }: DetailsProps) {
  const result = estimateBodyFat(values);
  if (result.status !== 'valid') return null;

  const text = strings.bodyFat;
  const { ageYears } = values;
  const { percent } = result;
  const { sex } = result.measurements;
  const caution = getBodyFatCaution(percent, sex);
  const notes = ageYears === null ? [] : getBodyFatNotes(percent, sex, ageYears);

  return (
    <>
      {caution && <Notice tone="caution" message={text.cautions[caution]} />}
      <Card title={text.forSex(sex)} subtitle={text.sexScaleSource}>
        <BandedScale title={text.forSex(sex)} scale={createSexScale(result)} />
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
            scale={createAgeScale(result, ageYears)}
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
