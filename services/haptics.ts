import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export async function playLightHaptic(): Promise<void> {
  try {
    await impactAsync(ImpactFeedbackStyle.Light);
  } catch {
    // A device without a vibration motor rejects the call.
  }
}
