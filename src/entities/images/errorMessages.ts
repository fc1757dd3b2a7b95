export const imageErrorMessages = {
  unsupported_image: 'Unsupported image',
  damaged_image: 'This image is damaged and cannot be opened',
  image_too_large: 'This image is too large. The limit is 10 MB.',
  unknown_image: 'An image is no longer available. Please add it again.',
  too_many_images: 'You cannot add more images',
  camera_blocked: 'Skillyard is not allowed to use the camera',
  picker_failed: 'The image could not be added. Please try again.',
};
