/** Everything that a release may request from the system or expose to other apps, with the reason. */
export const ALLOWLIST = {
  permissions: {
    'android.permission.ACCESS_NETWORK_STATE': 'Detects Wi-Fi for Transfer and the model download',
    'android.permission.CAMERA': 'Photos, scans, QR codes and intruder capture',
    'android.permission.INTERNET': 'The loopback server, Transfer and the model download',
    'android.permission.MODIFY_AUDIO_SETTINGS': 'Routes a voice clip to the speaker',
    'android.permission.POST_NOTIFICATIONS': 'Reminders',
    'android.permission.RECEIVE_BOOT_COMPLETED': 'Reschedules reminders after a reboot',
    'android.permission.RECORD_AUDIO': 'Voice clips',
    'android.permission.SCHEDULE_EXACT_ALARM': 'Exact reminders and clipboard expiry',
    'android.permission.VIBRATE': 'Reminders',
    'android.permission.WAKE_LOCK': 'The media player holds a wake lock during playback',
    DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION: 'AndroidX uses it to keep broadcasts private',
    NSCameraUsageDescription: 'Photos, scans, QR codes and intruder capture',
    NSMicrophoneUsageDescription: 'Voice clips',
    NSPhotoLibraryUsageDescription: 'Deletes the originals of imported photos',
    'com.apple.developer.kernel.increased-memory-limit': 'Memory for the assistant’s model',
  },
  exportedComponents: {
    'toolkit.system.Toolkit': 'The launcher alias',
    'toolkit.system.Calculator': 'The launcher alias of the disguise',
    'toolkit.system.LauncherActivity': 'The target of both aliases. It ignores its intent.',
  },
  backgroundModes: {},
  urlSchemes: {},
};
