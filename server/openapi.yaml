openapi: 3.0.3
info:
  title: Dvorik API
  version: 0.1.0
paths:
  /config:
    get:
      operationId: getConfig
      description: An endpoint that needs no token and ignores one.
      tags:
      - config
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Config'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: An endpoint that needs no token and ignores one.
      tags:
      - health
      responses:
        '200':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    City:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - lat
      - lon
      - name
    Config:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        defaultCity:
          $ref: '#/components/schemas/City'
        operatorContact:
          type: string
      required:
      - defaultCity
      - operatorContact
    Error:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case names. DRF looks `validate_<field>` methods up by the
        exposed name, so use a field's `validators` or `validate()` instead.
      properties:
        code:
          type: string
          description: Stable snake_case identifier of the cause.
        message:
          type: string
          description: Technical description, not for display to users.
        details:
          type: object
          additionalProperties: {}
      required:
      - code
      - details
      - message
