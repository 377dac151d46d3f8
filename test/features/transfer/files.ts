/** Made-up histories, each laid out as its app writes it. */

export const FUELIO = `"## Vehicle"
"Name","Description","DistUnit","FuelUnit","ConsumptionUnit","ImportCSVDateFormat","VIN","Insurance","Plate","Make","Model","Year","TankCount","FuelUnitTank2"
"Red van","","0","0","0","yyyy-MM-dd","","","b-rv 77","Fiat","Doblò","2016","2","4"
"## Log"
"Data","Odo (km)","Fuel (litres)","Full","Price (optional)","l/100km (optional)","City (optional)","Notes (optional)","Missed","TankNumber","VolumePrice"
"2025-08-21 07:15","70900.0","12.125","1","15.4","",,"","1","2","1.27",
"2025-08-02","70410","38.5","0","64.3","","Ring Road","Before the trip","0","1","1.67","9"
"## CostCategories"
"CostTypeID","Name","priority"
"1","Wartung","0"
"7","Péage","0"
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Notes","Cost","RemindDate","isTemplate","isIncome"
"Bremsen","2025-08-10 09:30","70600","1","Pads
and discs","312.8","2011-01-01","0","0"
"","2025-08-14 12:00","0","7","","9.0","2011-01-01","0","0"
"Monthly wash","2025-08-15","0","1","","12","2011-01-01","1","0"
"Ride share","2025-08-16","0","1","","20","2011-01-01","0","1"
"## FavStations"
"NameBrand","Latitude","Longitude"
"Ring Road","0.0","0.0"
`;

export const DRIVVO_PHONE = `##Refuelling
"Odometer (mi)","Date","Fuel","Price / gal","Total cost","Volume","Filled tank completely","Second fuel","Price / kWh","Total cost","Volume","Filled tank completely" 2,"Third fuel","Price / gal","Total cost","Volume","Filled tank completely" 3,"Fuel efficiency","Gas station","Reason","Notes"
"31250.0","2024-11-23 18:02:44","Regular","3.2","38.402","12.000","No","Electric","0.3","3","10","Yes","","0","0","0","No","31,2 mpg","Harbor Fuel","Work","Light came on"

##Expense
"Odometer (mi)","Date","Total cost","Type of expense","Local expense","Reason","Notes"
"0.0","2024-10-30 08:00:00","6","Bridge","","Work",""

##Service
"Odometer (mi)","Date","Total cost","Type of service","Local service","Notes"
"31000","2024-11-14 09:30:00","55.5","Oil Change","Dock Street Auto",""
"31000","2024-11-14 09:30:00","21","Air Filter","Dock Street Auto","Was clogged"
"31000","2024-11-14 16:10:00","15","Wipers","",""
`;

export const DRIVVO_WEB = `
#Vehículo

"Nombre del vehículo","Activo","Marca","Modelo","Matrícula","Año",
"Azul","Sí","Seat","Ibiza","0001AAA","2012",
"Moto","Sí","Honda","PCX","0002BBB","2020",

#Reabastecimiento

"Nombre del vehículo","Odómetro (km)","Fecha","Combustible",  "Precio / gal",  "Costo total",  "Volumen","Tanque lleno","Observación","(System Date)"
"Azul","90100","17/02/2026 08:30","Gasolina","1.5","60","40.000","Sí","","02/03/2026 11:30"
"Moto","8200","03/02/2026 19:00","Gasolina","1.5","9","6.000","No","","02/03/2026 11:30"

#Servicio

"Nombre del vehículo","Odómetro (km)","Fecha","Costo total","Tipo de servicio","Local","Conductor","Observación","(System Date)"
"Azul","89900","05/02/2026 14:00","140.25","Frenos","Taller Sur","Ana","Traseros","02/03/2026 11:30"

#Ingreso

"Nombre del vehículo","Odómetro (km)","Fecha","Valor","(System Date)"
"Azul","90000","10/02/2026 09:00","25","02/03/2026 11:30"
`;

export const FUELLY_FUEL = `car_name, model, l/100km,  odometer, km, litres, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup, latitude, longitude
"hatch","Kia Rio",6.4,15480.0,480,10.5,3.39,50,2019-04-20,2019-05-01 10:00:00,"","",0,1,,
"hatch","Kia Rio",0,0,0,30,1.459,50,2019-04-02,2019-05-01 10:00:00,"holiday","",1,0,,
`;

export const FUELLY_SERVICES = `car_name, model, odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes, latitude, longitude
"hatch","Kia Rio",16000.0,88.00,2019-06-11,2019-07-01 10:00:00,"","service","engine_oil,Spark plugs","",,
"hatch","Kia Rio",15200.0,,2019-04-10,2019-07-01 10:00:00,"","note","","Rattle at idle",,
"hatch","Kia Rio",15000.0,9100.00,2019-04-01,2019-07-01 10:00:00,"","bought","","",,
`;

export const LUBELOGGER_FUEL = `Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,Notes,Tags,extrafield_Octane
3/4/2023,120400,9.125,$31.20,0,False,True,,commute,91
3/19/2023,120710,11.402,$38.75,27.2,True,False,,,`;

/** Leaves the unit, the currency, the date order and one column open. */
export const OPEN_SHEET = `Our wagon,,,,
Date,Mileage,Work,Cost,Invoice
03/04/2025,"48,200",Oil change,79.50,A-17
05/06/2025,"47,900",Brakes,"1,240.00",A-52
sometime,"49,000",Battery,180,
Total,,,"1,499.50",
`;
