openapi: 3.0.3
info:
  title: Pendlo API
  version: 1.0.0
paths:
  /auth/requests:
    post:
      operationId: createSignInRequest
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInStartRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingSignIn'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: endSession
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/token:
    post:
      operationId: createSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /departures:
    get:
      operationId: listDepartures
      parameters:
      - in: query
        name: stopId
        schema:
          type: string
        required: true
      - in: query
        name: time
        schema:
          type: string
          format: date-time
        description: 'Default: now.'
      tags:
      - departures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepartureBoard'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /favorite-stops:
    get:
      operationId: listFavoriteStops
      tags:
      - favorite-stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FavoriteStop'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /favorite-stops/{stop_id}:
    put:
      operationId: saveFavoriteStop
      parameters:
      - in: path
        name: stop_id
        schema:
          type: string
        required: true
      tags:
      - favorite-stops
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BoardFilterRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavoriteStop'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteFavoriteStop
      parameters:
      - in: path
        name: stop_id
        schema:
          type: string
        required: true
      tags:
      - favorite-stops
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode:
    get:
      operationId: searchPlaces
      parameters:
      - in: query
        name: proximity
        schema:
          type: string
        description: 'lat,lon. Default: the region''s centre.'
      - in: query
        name: query
        schema:
          type: string
        required: true
      tags:
      - geocode
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResultList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode/reverse:
    get:
      operationId: describePoint
      description: Returns the address, street or town at the point, or no result.
      parameters:
      - in: query
        name: point
        schema:
          type: string
        description: lat,lon
        required: true
      tags:
      - geocode
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResultList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteAccount
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places:
    get:
      operationId: listPlaces
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Place'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createPlace
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlaceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /places/{place_id}:
    patch:
      operationId: updatePlace
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlaceRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deletePlace
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - places
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /pois:
    get:
      operationId: listPois
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
        description: south,west,north,east
        required: true
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - parking
          - taxi
        description: 'Default: all kinds.'
      tags:
      - pois
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PoiList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /routes:
    get:
      operationId: listRoutes
      parameters:
      - in: query
        name: from
        schema:
          type: string
        description: lat,lon
        required: true
      - in: query
        name: modes
        schema:
          type: string
        description: 'Comma-separated. Default: the user''s default modes.'
      - in: query
        name: sort
        schema:
          type: string
          enum:
          - duration
          - sustainability
          - transfers
        description: 'Default: duration.'
      - in: query
        name: time
        schema:
          type: string
          format: date-time
        description: 'Default: now.'
      - in: query
        name: timeKind
        schema:
          type: string
          enum:
          - arrive
          - depart
        description: 'Default: depart.'
      - in: query
        name: to
        schema:
          type: string
        description: lat,lon
        required: true
      tags:
      - routes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoutePlan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /routes/refresh:
    post:
      operationId: refreshRoute
      tags:
      - routes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteRefreshInputRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteRefresh'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stops:
    get:
      operationId: searchStops
      parameters:
      - in: query
        name: proximity
        schema:
          type: string
        description: 'lat,lon. Default: the region''s centre.'
      - in: query
        name: query
        schema:
          type: string
        required: true
      tags:
      - stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StopList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stops/{stop_id}:
    get:
      operationId: getStop
      parameters:
      - in: path
        name: stop_id
        schema:
          type: string
        required: true
      tags:
      - stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stop'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stops/nearby:
    get:
      operationId: listNearbyStops
      parameters:
      - in: query
        name: point
        schema:
          type: string
        description: lat,lon
        required: true
      tags:
      - stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearbyStopList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stops/visible:
    get:
      operationId: listVisibleStops
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
        description: south,west,north,east
        required: true
      tags:
      - stops
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StopList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /support:
    get:
      operationId: listSupportTickets
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - support
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSupportTicketList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createSupportTicket
      tags:
      - support
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewTicketRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportTicket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /support/{ticket_id}/screenshot:
    get:
      operationId: getSupportScreenshot
      parameters:
      - in: path
        name: ticket_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - support
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /support/hours:
    get:
      operationId: getSupportHours
      tags:
      - support
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportHours'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    Alert:
      type: object
      properties:
        title:
          type: string
        text:
          type: string
      required:
      - text
      - title
    BestDurations:
      type: object
      description: Each mode's shortest duration in minutes, selected or not; null
        where it has no route.
      properties:
        walk:
          type: integer
          nullable: true
        transit:
          type: integer
          nullable: true
        bike:
          type: integer
          nullable: true
        car:
          type: integer
          nullable: true
        ride:
          type: integer
          nullable: true
      required:
      - bike
      - car
      - ride
      - transit
      - walk
    BoardFilterRequest:
      type: object
      properties:
        vehicleKinds:
          type: array
          items:
            $ref: '#/components/schemas/VehicleKind'
          description: Empty shows all kinds.
          maxItems: 3
        lines:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          description: Empty shows all lines.
          maxItems: 100
      required:
      - lines
      - vehicleKinds
    BoardStop:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
      required:
      - id
      - lat
      - lon
      - name
    Company:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        emailDomain:
          type: string
          description: The part after the @ in the company's addresses.
          pattern: ^[a-z\u00a1-\uffff0-9](?:[a-z\u00a1-\uffff0-9-]{0,61}[a-z\u00a1-\uffff0-9])?(?:\.(?!-)[a-z\u00a1-\uffff0-9-]{1,63}(?<!-))*\.(?!-)(?:[a-z\u00a1-\uffff-]{2,63}|xn--[a-z0-9]{1,59})(?<!-)\.?$
          maxLength: 253
      required:
      - emailDomain
      - id
      - name
    ConnectionStatus:
      enum:
      - feasible
      - tripCancelled
      - transferMissed
      type: string
    CoverageNotice:
      type: object
      description: Names an operator whose timetable does not cover the requested
        date.
      properties:
        operatorName:
          type: string
      required:
      - operatorName
    Departure:
      type: object
      properties:
        id:
          type: string
          description: Unique on a board, and equal across its refreshes.
        stopId:
          type: string
        tripId:
          type: string
          nullable: true
          description: Null for an operator's row that matches no timetable trip.
        line:
          type: string
        vehicleKind:
          $ref: '#/components/schemas/VehicleKind'
        color:
          type: string
          nullable: true
          description: 'The feed''s line colour, #RRGGBB.'
        textColor:
          type: string
          nullable: true
        headsign:
          type: string
        scheduled:
          type: string
          format: date-time
        expected:
          type: string
          format: date-time
          nullable: true
          description: Null without live data, and when cancelled.
        delaySec:
          type: integer
          nullable: true
          description: Null when `expected` is.
        observedAt:
          type: string
          format: date-time
          nullable: true
          description: When the live data was observed; it is live for 90 s.
        platform:
          type: string
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/DepartureStatus'
          description: '`onTime` with `expected` null means "no live data".'
        isByArrangement:
          type: boolean
        alertText:
          type: string
          nullable: true
          description: The titles of this departure's alerts, one per line.
      required:
      - alertText
      - color
      - delaySec
      - expected
      - headsign
      - id
      - isByArrangement
      - line
      - observedAt
      - platform
      - scheduled
      - status
      - stopId
      - textColor
      - tripId
      - vehicleKind
    DepartureBoard:
      type: object
      properties:
        stop:
          $ref: '#/components/schemas/BoardStop'
        departures:
          type: array
          items:
            $ref: '#/components/schemas/Departure'
          description: Ordered by best known time.
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
          description: The distinct alerts of the station and of the listed departures.
        notices:
          type: array
          items:
            $ref: '#/components/schemas/CoverageNotice'
        generatedAt:
          type: string
          format: date-time
      required:
      - alerts
      - departures
      - generatedAt
      - notices
      - stop
    DepartureStatus:
      enum:
      - onTime
      - delayed
      - cancelled
      type: string
    ErrorResponse:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - fields
      - message
    FavoriteStop:
      type: object
      properties:
        vehicleKinds:
          type: array
          items:
            $ref: '#/components/schemas/VehicleKind'
          description: Empty shows all kinds.
          maxItems: 3
        lines:
          type: array
          items:
            type: string
            maxLength: 100
          description: Empty shows all lines.
          maxItems: 100
        stop:
          $ref: '#/components/schemas/Stop'
      required:
      - lines
      - stop
      - vehicleKinds
    FieldError:
      type: object
      properties:
        field:
          type: string
        code:
          type: string
        message:
          type: string
      required:
      - code
      - field
      - message
    Health:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/HealthStatus'
        checks:
          type: array
          items:
            $ref: '#/components/schemas/HealthCheck'
      required:
      - checks
      - status
    HealthCheck:
      type: object
      properties:
        name:
          type: string
        status:
          $ref: '#/components/schemas/HealthStatus'
        detail:
          type: string
      required:
      - detail
      - name
      - status
    HealthStatus:
      enum:
      - ok
      - degraded
      - unavailable
      type: string
    IntermediateStop:
      type: object
      properties:
        name:
          type: string
        time:
          type: string
          format: date-time
      required:
      - name
      - time
    Language:
      enum:
      - en
      - de
      type: string
    Leg:
      type: object
      properties:
        mode:
          $ref: '#/components/schemas/Mode'
        fromName:
          type: string
          description: '"Start" at the point of the `from` parameter.'
        toName:
          type: string
          description: '"Destination" at the point of the `to` parameter.'
        fromPoint:
          $ref: '#/components/schemas/Point'
        toPoint:
          $ref: '#/components/schemas/Point'
        start:
          type: string
          format: date-time
          description: Best known time, delay included.
        end:
          type: string
          format: date-time
        distanceMeters:
          type: integer
        polyline:
          type: string
          description: Encoded polyline with precision 5.
        isEstimated:
          type: boolean
          description: A walk outside the street data.
        parkingMin:
          type: integer
          description: Time to park, included before `end`.
        lineName:
          type: string
          nullable: true
        tripId:
          type: string
          nullable: true
        delaySec:
          type: integer
          nullable: true
          description: Null without live data.
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        transit:
          allOf:
          - $ref: '#/components/schemas/TransitDetails'
          nullable: true
        rideOfferId:
          type: string
          nullable: true
        ride:
          allOf:
          - $ref: '#/components/schemas/RideDetails'
          nullable: true
      required:
      - alerts
      - delaySec
      - distanceMeters
      - end
      - fromName
      - fromPoint
      - isEstimated
      - lineName
      - mode
      - parkingMin
      - polyline
      - ride
      - rideOfferId
      - start
      - toName
      - toPoint
      - transit
      - tripId
    Mode:
      enum:
      - walk
      - transit
      - bike
      - car
      - ride
      type: string
    NearbyStop:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        kind:
          $ref: '#/components/schemas/VehicleKind'
        walkMeters:
          type: integer
          description: Along streets, to the nearest platform.
        walkMin:
          type: integer
        isEstimated:
          type: boolean
          description: The street data does not reach the walk.
      required:
      - id
      - isEstimated
      - kind
      - lat
      - lon
      - name
      - walkMeters
      - walkMin
    NearbyStopList:
      type: object
      properties:
        stops:
          type: array
          items:
            $ref: '#/components/schemas/NearbyStop'
      required:
      - stops
    NewPlaceRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        address:
          type: string
          minLength: 1
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        role:
          allOf:
          - $ref: '#/components/schemas/PlaceRole'
          description: Replaces the user's home or work place.
      required:
      - address
      - label
      - lat
      - lon
    NewSession:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    NewTicketRequest:
      type: object
      properties:
        category:
          $ref: '#/components/schemas/TicketCategory'
        text:
          type: string
          minLength: 10
          maxLength: 2000
        screenshot:
          type: string
          format: binary
          description: JPEG, PNG, WebP or GIF up to 10 MB.
        idempotencyKey:
          type: string
          minLength: 1
          description: A retry with the same key creates no ticket.
          maxLength: 64
      required:
      - category
      - text
    PaginatedSupportTicketList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/SupportTicket'
    PatchedPlaceRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        address:
          type: string
          minLength: 1
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
    PatchedUserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        defaultModes:
          type: array
          items:
            $ref: '#/components/schemas/Mode'
          maxItems: 5
          minItems: 1
        language:
          $ref: '#/components/schemas/Language'
        rideEmailsEnabled:
          type: boolean
        rideNotificationsEnabled:
          type: boolean
        chatNotificationsEnabled:
          type: boolean
        isOnboarded:
          type: boolean
    PendingSignIn:
      type: object
      properties:
        authorizationUrl:
          type: string
          description: Single-use. Ends at the redirect URI with a `code` or an `error`
            parameter.
        verifier:
          type: string
          description: The secret for POST /auth/token.
      required:
      - authorizationUrl
      - verifier
    Place:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          maxLength: 60
        address:
          type: string
          maxLength: 300
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - address
      - id
      - label
      - lat
      - lon
      - userId
    PlaceRole:
      enum:
      - home
      - work
      type: string
    Poi:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PoiKind'
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        isParkAndRide:
          type: boolean
      required:
      - id
      - isParkAndRide
      - kind
      - lat
      - lon
      - name
    PoiKind:
      enum:
      - parking
      - taxi
      type: string
    PoiList:
      type: object
      properties:
        pois:
          type: array
          items:
            $ref: '#/components/schemas/Poi'
      required:
      - pois
    Point:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lon
    RideDetails:
      type: object
      properties:
        driverName:
          type: string
        companyName:
          type: string
          nullable: true
        isColleague:
          type: boolean
        isDetour:
          type: boolean
          description: The driver leaves their route for this leg.
        isConfirmed:
          type: boolean
          description: The user has a confirmed booking.
        seatsLeft:
          type: integer
        bookingClosesAt:
          type: string
          format: date-time
      required:
      - bookingClosesAt
      - companyName
      - driverName
      - isColleague
      - isConfirmed
      - isDetour
      - seatsLeft
    Route:
      type: object
      properties:
        id:
          type: string
          description: Equal for the same connection in different responses.
        legs:
          type: array
          items:
            $ref: '#/components/schemas/Leg'
        departAt:
          type: string
          format: date-time
        arriveAt:
          type: string
          format: date-time
        durationMin:
          type: integer
        transfers:
          type: integer
        co2Grams:
          type: integer
        refreshToken:
          type: string
          nullable: true
          description: For POST /routes/refresh. Null without a transit leg.
      required:
      - arriveAt
      - co2Grams
      - departAt
      - durationMin
      - id
      - legs
      - refreshToken
      - transfers
    RoutePlan:
      type: object
      properties:
        routes:
          type: array
          items:
            $ref: '#/components/schemas/Route'
        bestDurations:
          $ref: '#/components/schemas/BestDurations'
        notices:
          type: array
          items:
            $ref: '#/components/schemas/CoverageNotice'
      required:
      - bestDurations
      - notices
      - routes
    RouteRefresh:
      type: object
      properties:
        route:
          $ref: '#/components/schemas/Route'
        connectionStatus:
          $ref: '#/components/schemas/ConnectionStatus'
        alternative:
          allOf:
          - $ref: '#/components/schemas/Route'
          nullable: true
          description: The next working connection when this one is not feasible.
      required:
      - alternative
      - connectionStatus
      - route
    RouteRefreshInputRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - refreshToken
    SearchResult:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
          description: The line below the name; it may be empty.
        kind:
          $ref: '#/components/schemas/SearchResultKind'
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        stopId:
          type: string
          nullable: true
          description: Set for a station.
      required:
      - address
      - kind
      - lat
      - lon
      - name
      - stopId
    SearchResultKind:
      enum:
      - address
      - street
      - town
      - place
      - station
      type: string
    SearchResultList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
      required:
      - results
    SignInCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 100
        verifier:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - code
      - verifier
    SignInStartRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        redirectUri:
          type: string
          minLength: 1
          description: 'One of APP_REDIRECT_URIS. Default: the first.'
      required:
      - email
    Stop:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        kind:
          $ref: '#/components/schemas/VehicleKind'
      required:
      - id
      - kind
      - lat
      - lon
      - name
    StopList:
      type: object
      properties:
        stops:
          type: array
          items:
            $ref: '#/components/schemas/Stop'
      required:
      - stops
    SupportHours:
      type: object
      properties:
        isOpen:
          type: boolean
        opensAt:
          type: string
          description: HH:mm in Vienna, on business days.
        closesAt:
          type: string
        email:
          type: string
        phone:
          type: string
          nullable: true
      required:
      - closesAt
      - email
      - isOpen
      - opensAt
      - phone
    SupportTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        reference:
          type: string
        category:
          $ref: '#/components/schemas/TicketCategory'
        text:
          type: string
        attachmentUri:
          type: string
          nullable: true
          readOnly: true
          description: Needs the bearer token.
        state:
          $ref: '#/components/schemas/TicketState'
        createdAt:
          type: string
          format: date-time
        isOutsideSupportHours:
          type: boolean
          readOnly: true
          description: The reply comes by e-mail by the next business day.
        replyDueDate:
          type: string
          format: date
          readOnly: true
      required:
      - attachmentUri
      - category
      - createdAt
      - id
      - isOutsideSupportHours
      - reference
      - replyDueDate
      - state
      - text
      - userId
    TicketCategory:
      enum:
      - question
      - suggestion
      - problem
      type: string
    TicketState:
      enum:
      - open
      - answered
      type: string
    TransitDetails:
      type: object
      properties:
        vehicleKind:
          $ref: '#/components/schemas/VehicleKind'
        color:
          type: string
          nullable: true
          description: 'The feed''s line colour, #RRGGBB.'
        textColor:
          type: string
          nullable: true
        headsign:
          type: string
        operatorName:
          type: string
        fromStopId:
          type: string
        toStopId:
          type: string
        fromPlatform:
          type: string
          nullable: true
        toPlatform:
          type: string
          nullable: true
        scheduledStart:
          type: string
          format: date-time
        scheduledEnd:
          type: string
          format: date-time
        intermediateStops:
          type: array
          items:
            $ref: '#/components/schemas/IntermediateStop'
        staysOnBoard:
          type: boolean
          description: The previous leg's vehicle continues.
        isByArrangement:
          type: boolean
        isCancelled:
          type: boolean
          description: True only in a refreshed route.
      required:
      - color
      - fromPlatform
      - fromStopId
      - headsign
      - intermediateStops
      - isByArrangement
      - isCancelled
      - operatorName
      - scheduledEnd
      - scheduledStart
      - staysOnBoard
      - textColor
      - toPlatform
      - toStopId
      - vehicleKind
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authSubject:
          type: string
        displayName:
          type: string
        email:
          type: string
        companyId:
          type: string
          format: uuid
          nullable: true
        company:
          allOf:
          - $ref: '#/components/schemas/Company'
          nullable: true
        homePlaceId:
          type: string
          format: uuid
          nullable: true
        workPlaceId:
          type: string
          format: uuid
          nullable: true
        defaultModes:
          type: array
          items:
            $ref: '#/components/schemas/Mode'
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: The language of e-mails.
        rideEmailsEnabled:
          type: boolean
        rideNotificationsEnabled:
          type: boolean
        chatNotificationsEnabled:
          type: boolean
        isOnboarded:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - authSubject
      - chatNotificationsEnabled
      - company
      - companyId
      - createdAt
      - defaultModes
      - displayName
      - email
      - homePlaceId
      - id
      - isOnboarded
      - language
      - rideEmailsEnabled
      - rideNotificationsEnabled
      - workPlaceId
    VehicleKind:
      enum:
      - bus
      - tram
      - rail
      type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
