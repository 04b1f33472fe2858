import { FORM_ERROR, type SubmissionErrors } from 'final-form';
import type { CustomMaterial } from '../../api/material/types';
import { saveCustomMaterial } from '../../api/store/materials';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch } from '../common/useStore';

type SubmitMaterial = (material: CustomMaterial) => Promise<SubmissionErrors>;

/**
 * Returns the write of a form's `onSubmit`: a failed write becomes the form's `submitError`. The form
 * ignores a second submission while the returned promise is pending.
 */
export function useMaterialSubmit(): SubmitMaterial {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  return async material => {
    try {
      await dispatch(saveCustomMaterial(material));
      return undefined;
    } catch {
      return { [FORM_ERROR]: t('materials.error.saveFailed') };
    }
  };
}
