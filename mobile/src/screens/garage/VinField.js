import { hasMatchingCheckDigit, tidyVin, vinProblem, ymmeOf } from '@tracker/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import Field from '../../components/Field';
import { useGarage } from '../../stores/garage';

const NAMES = ['year', 'make', 'model', 'engine'];
const CHECK_DIGIT_WARNING =
  'Its check digit does not match. That is normal outside North America, but look for a typo.';

/** The VIN, which fills in the year, make, model and engine wherever the user has typed none. */
export default function VinField({ form }) {
  const lookUpVin = useGarage((state) => state.lookUpVin);
  const vin = tidyVin(useWatch({ control: form.control, name: 'vin' }));
  const [news, setNews] = useState({});
  const filledIn = useRef({});
  const isWhole = !vinProblem(vin);

  const isOurs = (name) => [filledIn.current[name], ''].includes(form.getValues(name));
  const needsLookUp = useEffectEvent(() => ['year', 'make', 'model'].some(isOurs));
  const fillIn = useEffectEvent((found) => {
    for (const name of NAMES.filter(isOurs)) {
      filledIn.current[name] = String(found[name]);
      form.change(name, filledIn.current[name]);
    }
  });

  useEffect(() => {
    if (!isWhole || !needsLookUp()) return undefined;
    let isCurrent = true;
    lookUpVin(vin).then(
      (found) => {
        if (!isCurrent) return;
        fillIn(found);
        setNews({ [vin]: `This VIN says ${ymmeOf(found)}. Check that below.` });
      },
      (error) => isCurrent && setNews({ [vin]: error.message }),
    );
    return () => (isCurrent = false);
  }, [vin, isWhole, lookUpVin]);

  const hints = isWhole
    ? [news[vin], !hasMatchingCheckDigit(vin) && CHECK_DIGIT_WARNING]
    : ['It fills in the year, make and model. Or type those below.'];
  return (
    <Field
      form={form}
      name="vin"
      label="VIN (optional)"
      hint={hints.filter(Boolean).join(' ')}
      eager
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
