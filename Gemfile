source 'https://rubygems.org'

# Expo's CocoaPods scripts do not run on the Ruby 2.6 that comes with macOS.
ruby '>= 2.7'

# The excluded versions break React Native builds.
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'xcodeproj', '< 1.26.0'
gem 'concurrent-ruby', '< 1.3.4'

# CocoaPods needs these, and newer Rubies no longer load them by default.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
