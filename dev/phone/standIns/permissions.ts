import type {
  PermissionName,
  PermissionResult,
  Permissions,
} from '../../../src/device/Permissions';
import type { PromptAnswer } from '../Surface';
import type { PhoneSystem } from '../system/PhoneSystem';

/** Android shows one dialog for a group, and grants the rest of the group without asking. */
export const SMS_PERMISSION_GROUP: PermissionName[] = ['sendSms', 'receiveSms'];

function getPermissionGroup(name: PermissionName): PermissionName[] {
  return SMS_PERMISSION_GROUP.includes(name) ? SMS_PERMISSION_GROUP : [name];
}

export function createPermissions({ state, surfaces }: PhoneSystem): Permissions {
  function grantPermission(name: PermissionName): PermissionResult {
    state.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: true } }));
    return 'granted';
  }

  function denyPermission(name: PermissionName): PermissionResult {
    const { deniedPermissions, blockedPermissions } = state.getState();
    if (deniedPermissions.includes(name)) {
      state.setState({ blockedPermissions: blockedPermissions.concat(getPermissionGroup(name)) });
      return 'blocked';
    }
    state.setState({ deniedPermissions: deniedPermissions.concat(getPermissionGroup(name)) });
    return 'denied';
  }

  /** Returns `null` if Android has to ask the user. */
  function decideWithoutDialog(name: PermissionName): PermissionResult | null {
    const { permissions, isLocationPrecise, blockedPermissions, isSmsRestricted, apiLevel } =
      state.getState();
    const isGroupGranted = getPermissionGroup(name).some(member => permissions[member]);
    const isHeldInFull = isGroupGranted && (name !== 'location' || isLocationPrecise);
    if (isHeldInFull || (name === 'backgroundLocation' && apiLevel < 29)) {
      return grantPermission(name);
    }
    const isBlocked =
      blockedPermissions.includes(name) ||
      (isSmsRestricted && SMS_PERMISSION_GROUP.includes(name)) ||
      (name === 'notifications' && apiLevel < 33);
    return isBlocked ? 'blocked' : null;
  }

  function applyAnswer(name: PermissionName, answer: PromptAnswer<'permission'>): PermissionResult {
    if (answer === 'allow' || answer === 'approximate') {
      if (name === 'location') {
        state.setState({ isLocationPrecise: answer === 'allow' });
      }
      return grantPermission(name);
    }
    if (answer === 'deny') {
      return denyPermission(name);
    }
    // Android reports a dismissed first dialog like a permanent denial, yet shows it again.
    return state.getState().deniedPermissions.includes(name) ? 'denied' : 'blocked';
  }

  async function requestPermission(permission: PermissionName): Promise<PermissionResult> {
    if (permission === 'backgroundLocation' && !state.getState().permissions.location) {
      const foregroundResult = await requestPermission('location');
      if (foregroundResult !== 'granted') {
        return foregroundResult;
      }
    }
    const result =
      decideWithoutDialog(permission) ??
      (await surfaces.showPrompt({ kind: 'permission', permission }, answer =>
        applyAnswer(permission, answer),
      ));
    // A refused upgrade to precise location leaves approximate location granted.
    return permission === 'location' && state.getState().permissions.location ? 'granted' : result;
  }

  return { request: requestPermission };
}
