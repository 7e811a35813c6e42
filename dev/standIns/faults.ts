import type { AppDependencies } from '@app-types/dependencies';
import type { StyleRepository } from '@app-types/repositories';

/** Makes one dependency fail, so that the preview can show the app's failure states. */
export function injectFault(
  dependencies: AppDependencies,
  faultName: string | null,
): AppDependencies {
  function throwFault(): never {
    throw new Error(`Injected fault: faultName=${faultName}`);
  }

  function overrideStyleRepository(overrides: Partial<StyleRepository>): AppDependencies {
    return {
      ...dependencies,
      async openRepositories() {
        const repositories = await dependencies.openRepositories();
        return { ...repositories, styles: { ...repositories.styles, ...overrides } };
      },
    };
  }

  switch (faultName) {
    case 'database':
      return { ...dependencies, openRepositories: throwFault };
    case 'read':
      return overrideStyleRepository({ loadStyleTree: throwFault });
    case 'write':
      return overrideStyleRepository({ applyChanges: throwFault });
    case 'export':
      return { ...dependencies, files: { ...dependencies.files, shareFile: throwFault } };
    default:
      return dependencies;
  }
}
