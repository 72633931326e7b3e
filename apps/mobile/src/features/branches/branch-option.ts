import type { Option } from '../../ui';
import type { Branch } from './queries';

export function buildBranchOption({ id, name, city }: Branch): Option<string> {
  return { value: id, label: name, description: city };
}
