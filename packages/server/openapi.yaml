openapi: 3.0.3
info:
  title: Pendlo API
  version: 1.0.0
paths:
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
