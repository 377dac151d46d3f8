/** `FlatList` props for every list. The defaults (21 viewports, 10 rows per batch) block input while rendering. */
export const LIST_VIRTUALIZATION = { initialNumToRender: 5, maxToRenderPerBatch: 3, windowSize: 5 };
