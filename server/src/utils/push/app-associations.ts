import { NATIVE_LINK_PATHS } from '@core/utils/access/app-links';
import type { Settings } from '../../types/settings';

export const appleAssociation = (appId: string): object => ({
  applinks: {
    details: [{ appIDs: [appId], components: NATIVE_LINK_PATHS.map((path) => ({ '/': `${path}*` })) }],
  },
});

export const assetLinks = ({ packageName, fingerprints }: NonNullable<Settings['androidApp']>): object => [
  {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: packageName, sha256_cert_fingerprints: fingerprints },
  },
];
