export * from './FileSourceTiles';
export * from './PickerAlerts';
export * from './UploadPreview';
export * from './UploadRow';
