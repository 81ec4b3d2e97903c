/** A set without a `licence` has a different one for each photo. */
export const MODEL_CREDITS = {
  photos: [
    { name: 'Nutrition5k', author: 'Thames et al., 2021', licence: 'CC BY 4.0' },
    { name: 'SNAPMe', author: 'Chin et al., USDA', licence: 'CC BY-SA 4.0' },
    { name: 'Grocery Store Dataset', author: 'Klasson et al., 2019', licence: 'MIT' },
    { name: 'VLM Food Benchmark', author: 'Marchetti et al., 2026', licence: 'CC BY 4.0' },
    { name: 'HowToCook', licence: 'Unlicense' },
    { name: 'Based Cooking', licence: 'Public domain' },
    { name: 'Wikimedia Commons' },
    { name: 'COCO', author: 'Lin et al., 2014' },
    { name: 'DreamBooth', author: 'Ruiz et al., 2023' },
  ],
  models: [
    { name: 'EfficientNet-Lite2', author: 'Google', licence: 'Apache 2.0' },
    { name: 'DINOv2', author: 'Meta AI', licence: 'Apache 2.0' },
    { name: 'PP-OCR', author: 'PaddlePaddle', licence: 'Apache 2.0' },
  ],
};
