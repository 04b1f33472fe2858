export type NativeLibrary = {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  /** Given where the licence requires it. */
  notice?: string;
};

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/**
 * What the phone builds ship besides the npm packages' own code. After an upgrade, compare it with React Native's
 * third-party-podspecs/ and ReactAndroid/build.gradle.kts, and with each dependency's podspec and build.gradle.
 */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  // Both platforms
  { name: 'Boost', licence: 'BSL-1.0' },
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    notice: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  { name: 'fast_float', licence: 'MIT', notice: 'Copyright (c) 2021 The fast_float authors' },
  {
    name: 'fmt',
    licence: 'MIT',
    notice: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly', licence: 'Apache-2.0' },
  { name: 'glog', licence: 'BSD-3-Clause', notice: 'Copyright (c) 2008, Google Inc. All rights reserved.' },
  { name: 'Hermes', licence: 'MIT', notice: META_COPYRIGHT },
  { name: 'LLVM libraries', licence: 'Apache-2.0', notice: 'Licensed with the LLVM exceptions.' },
  { name: 'SQLite', licence: 'blessing' },
  // iOS
  {
    name: 'SocketRocket',
    licence: 'BSD-3-Clause',
    notice: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  },
  // Android
  { name: 'AndroidX', licence: 'Apache-2.0' },
  {
    name: 'Bolts',
    licence: 'BSD-3-Clause',
    notice: 'Copyright (c) 2013-present, Facebook, Inc. All rights reserved.',
  },
  { name: 'fbjni', licence: 'Apache-2.0' },
  { name: 'Fresco', licence: 'MIT', notice: META_COPYRIGHT },
  { name: 'javax.inject', licence: 'Apache-2.0' },
  { name: 'JSR 305 annotations', licence: 'Apache-2.0' },
  { name: 'Kotlin and kotlinx.coroutines', licence: 'Apache-2.0' },
  {
    name: 'libjpeg-turbo',
    licence: 'IJG',
    notice: 'This software is based in part on the work of the Independent JPEG Group.',
  },
  { name: 'Material Components for Android', licence: 'Apache-2.0' },
  { name: 'OkHttp and Okio', licence: 'Apache-2.0' },
  { name: 'Public Suffix List', licence: 'MPL-2.0', notice: 'Source: publicsuffix.org/list' },
  { name: 'SoLoader', licence: 'Apache-2.0' },
];
