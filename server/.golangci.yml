version: '2'

run:
  allow-parallel-runners: true
  build-tags: [system]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - noctx
    - nolintlint
    - revive
    - sloglint
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/server/dev/**', '!**/internal/apitest/**']
          deny:
            - pkg: dogear/server/dev
              desc: production code links no stand-in
            - pkg: github.com/alicebob/miniredis
              desc: production code links no stand-in
            - pkg: github.com/johannesboyne/gofakes3
              desc: production code links no stand-in
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [comments, std-error-handling]
    rules:
      # httpserver embeds every feature's handler in one struct, so their names must differ.
      - linters: [revive]
        path: handler\.go
        text: 'Handler by other packages, and that stutters'

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dogear/server]
