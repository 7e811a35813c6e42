import { evictCachedResults, memoizeByIdentity } from '../memoize';

describe('memoizeByIdentity', () => {
  const createResult = memoizeByIdentity((_owner: object, step: number, kind: string) => ({
    step,
    kind,
  }));
  const owner = {};

  it('reuses the result for the same arguments', () => {
    expect(createResult(owner, 1, 'cut')).toBe(createResult(owner, 1, 'cut'));
  });

  it('computes again for other keys', () => {
    createResult(owner, 1, 'cut');
    expect(createResult(owner, 1, 'sew')).toEqual({ step: 1, kind: 'sew' });
  });

  it('computes again for an equal but distinct owner', () => {
    expect(createResult({}, 1, 'cut')).not.toBe(createResult({}, 1, 'cut'));
  });

  it('computes again after eviction', () => {
    const result = createResult(owner, 1, 'cut');
    evictCachedResults(owner);
    expect(createResult(owner, 1, 'cut')).not.toBe(result);
  });

  it('caches an undefined result', () => {
    const computeNothing = jest.fn();
    const computeOnce = memoizeByIdentity<object, [], void>(computeNothing);
    computeOnce(owner);
    computeOnce(owner);
    expect(computeNothing).toHaveBeenCalledTimes(1);
  });
});
