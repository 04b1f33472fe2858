import { useEffect, useState } from 'react';
import { listWallNamesUsingMaterial } from '../../api/store/materials';
import { useAppDispatch } from '../common/useStore';

type MaterialUsage = { status: 'loading' | 'failed' | 'unused' } | { status: 'used'; wallNames: string[] };

/** Which walls use a stored material. A new material, with no `materialId`, is unused. */
export function useMaterialUsage(materialId: string | undefined): MaterialUsage {
  const dispatch = useAppDispatch();
  const [usage, setUsage] = useState<MaterialUsage>({ status: materialId ? 'loading' : 'unused' });

  useEffect(() => {
    if (materialId) {
      dispatch(listWallNamesUsingMaterial(materialId)).then(
        wallNames => setUsage(wallNames.length > 0 ? { status: 'used', wallNames } : { status: 'unused' }),
        () => setUsage({ status: 'failed' }),
      );
    }
  }, [dispatch, materialId]);

  return usage;
}
